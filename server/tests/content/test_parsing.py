import pytest

from bandstep.content.format.items import AudioClip, Evidence, Option, WordLimit
from bandstep.content.format.scripts import TranscriptLine
from tests.content.banks import (
    build_choice_item,
    build_essay_item,
    build_gap_item,
    build_listening_drill,
    build_reading_drill,
    build_writing_drill,
)


@pytest.fixture
def parse_group(files):
    def write_and_read(drill):
        files.write_drill(drill)
        return files.read_drill().group

    return write_and_read


@pytest.fixture
def parse_item(parse_group):
    return lambda item, **overrides: parse_group(build_reading_drill(item, **overrides)).items[0]


def test_item_id_starts_with_its_group_id(parse_item):
    assert parse_item(build_choice_item()).id == "bees.q1"


def test_false_is_the_second_statement_option(parse_item):
    item = parse_item(
        build_choice_item(question_type="true_false_not_given", options=None, answer="False")
    )

    assert item.options == (Option("A", "True"), Option("B", "False"), Option("C", "Not Given"))
    assert item.answer_key == ("B",)


def test_unquoted_values_stay_text(parse_item):
    item = parse_item(build_gap_item(accepted_answers=[4.5, 7700, False]))

    assert item.answer_key == ("4.5", "7700", "false")


def test_matching_item_takes_its_options_from_the_shared_list(parse_item):
    item = parse_item(
        build_choice_item(question_type="matching_features", options=None, option_list="sites"),
        option_lists={"sites": {"title": "Sites", "options": ["Park", "Roof"]}},
    )

    assert (item.option_list_title, item.answer_key) == ("Sites", ("B",))
    assert item.options == (Option("A", "Park"), Option("B", "Roof"))


def test_multiple_choice_item_takes_two_answers(parse_item):
    item = parse_item(
        build_choice_item(
            question_type="multiple_choice", options=list("vwxyz"), answer=None, answers=["D", "A"]
        )
    )

    assert (item.answer_key, item.answer_count, item.option_count) == (("A", "D"), 2, 5)


def test_typed_gap_takes_one_answer_however_many_are_accepted(parse_item):
    item = parse_item(build_gap_item(accepted_answers=["roof", "rooftop"]))

    assert (item.answer_count, item.option_count, item.word_limit) == (1, 0, WordLimit(2, False))


@pytest.mark.parametrize(
    ("excerpt", "expected_text"),
    [
        ("on the roof", "Dr Lee keeps bees on the roof."),
        ("on the roof.", "Dr Lee keeps bees on the roof."),
        ("Hives", "Hives hum."),
        ("roof. They", "Dr Lee keeps bees on the roof. They thrive."),
    ],
)
def test_reading_evidence_has_the_surrounding_sentences(parse_item, excerpt, expected_text):
    item = parse_item(build_choice_item(evidence=excerpt))

    assert item.evidence == Evidence(excerpt, expected_text, paragraph_label="A")


def test_title_or_initial_does_not_end_the_evidence_sentence(parse_item):
    item = parse_item(build_choice_item(), passage=["“Look.” Dr. J. Lee is on the roof. Wave."])

    assert item.evidence.text == "Dr. J. Lee is on the roof."


def test_listening_evidence_has_its_line_and_clip(files, parse_group):
    files.write_audio("bees")

    assert parse_group(build_listening_drill()).items[0].evidence == Evidence(
        "on the roof", "We keep them on the roof.", speaker="Caller", clip=AudioClip(2.5, 6)
    )


def test_transcript_times_every_line(files, parse_group):
    files.write_audio("bees")

    assert parse_group(build_listening_drill()).transcript == (
        TranscriptLine("Clerk", "Where are the hives?", AudioClip(0, 2)),
        TranscriptLine("Caller", "We keep them on the roof.", AudioClip(2.5, 6)),
    )


def test_line_breaks_are_kept(parse_group):
    (item,) = parse_group(build_writing_drill(build_essay_item(prompt="One\nTwo\n"))).items

    assert (item.prompt, item.model_answer.text) == ("One\nTwo", "Cities need\n\nmore bees.")


def test_figure_blank_names_the_item_number(parse_group):
    figure = {"kind": "table", "title": "Hives", "columns": ["Site"], "rows": [["the {site}"]]}
    drill = build_reading_drill(build_choice_item(), build_gap_item(id="site"), figure=figure)

    assert parse_group(drill).figure.table.rows == (("the {2}",),)


def test_comment_does_not_change_the_version(files):
    files.write_drill(build_reading_drill())
    version_id = files.read_drill().version_id
    path = files.directory / "drills/reading/bees.yaml"

    path.write_text("# Reviewed\n" + path.read_text())

    assert files.read_drill().version_id == version_id
