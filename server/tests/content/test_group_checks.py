import pytest

from bandstep.content.checks.groups import check_groups
from bandstep.scoring.criteria import Skill
from tests.content.banks import (
    SCRIPT,
    build_choice_item,
    build_essay_item,
    build_form_group,
    build_gap_item,
    build_listening_drill,
    build_model_answer,
    build_reading_drill,
    build_recording_item,
    build_writing_drill,
)


@pytest.mark.parametrize(
    ("item", "expected"),
    [
        (build_choice_item(evidence=None), "A Listening or Reading item needs evidence."),
        (build_choice_item(options=["roof", "roof", "park"]), "The option 'roof' is repeated."),
        (build_gap_item(prompt="Where?"), "The prompt has 0 gaps (___); expected 1."),
        (build_gap_item(question_type="short_answer"), "The prompt has 1 gaps (___); expected 0."),
        (
            build_gap_item(max_word_count=1),
            "The accepted answer 'the roof' exceeds max_word_count 1.",
        ),
        (build_gap_item(accepted_answers=["rooftop"]), "No accepted answer is in the passage."),
    ],
)
def test_keyed_item_problem_is_reported(files, item, expected):
    files.write_drill(build_reading_drill(item))

    assert files.run_check(check_groups) == [f"drills/reading/bees.yaml: bees.q1: {expected}"]


def test_options_may_differ_only_in_capitals(files):
    files.write_drill(
        build_reading_drill(build_choice_item(options=["REcord", "reCORD", "RECORD"]))
    )

    assert files.run_check(check_groups) == []


@pytest.mark.parametrize(
    ("question_type", "options", "expected_ending"),
    [
        ("matching_information", ["Paragraph A", "Paragraph C"], "one per paragraph."),
        ("map_labelling", ["Position A", "Position B"], "one per drawing marker."),
    ],
)
def test_options_must_point_at_something(files, question_type, options, expected_ending):
    item = build_choice_item(question_type=question_type, options=None, option_list="labels")
    option_lists = {"labels": {"title": "Labels", "options": options}}
    files.write_drill(build_reading_drill(item, option_lists=option_lists))

    (problem,) = files.run_check(check_groups)

    assert problem.endswith(expected_ending)


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"min_word_count": 5}, "The model answer has 4 words; expected at least 5."),
        ({"question_type": "writing_task_1"}, "A writing_task_1 item needs a figure."),
        (
            {"model_answer": build_model_answer(quote="Towns")},
            "The quote 'Towns' is not in the model answer.",
        ),
        (
            {"model_answer": build_model_answer(criterion="reading_inference")},
            "The annotation's criterion reading_inference belongs to another skill.",
        ),
    ],
)
def test_essay_problem_is_reported(files, overrides, expected):
    files.write_drill(build_writing_drill(build_essay_item(**overrides)))

    assert files.run_check(check_groups) == [f"drills/writing/bees.yaml: bees.q1: {expected}"]


def test_spoken_model_answer_must_fill_the_speaking_time(files):
    item = build_recording_item(speaking_seconds=120)
    files.write_drill(build_writing_drill(item, criterion="speaking_pronunciation"))

    assert files.run_check(check_groups) == [
        "drills/speaking/bees.yaml: bees.q1: The model answer has 4 words; expected at least 180."
    ]


@pytest.mark.parametrize(
    ("drill", "expected"),
    [
        (build_reading_drill(title="x" * 41), "The title has 41 characters; expected at most 40."),
        (
            build_reading_drill(passage=["on the roof"]),
            "The passage has 3 words; expected 350 to 700.",
        ),
        (
            build_reading_drill(passage=["on the roof", "word " * 698]),
            "The passage has 701 words; expected 350 to 700.",
        ),
        (
            build_writing_drill(build_essay_item(), build_essay_item(id="q2")),
            "A productive item must be alone in its group.",
        ),
        (
            build_reading_drill(criterion="listening_paraphrase"),
            "A Listening group needs a script.",
        ),
    ],
)
def test_group_problem_is_reported(files, drill, expected):
    files.write_drill(drill)

    (problem,) = files.run_check(check_groups)

    assert problem.endswith(f"/bees.yaml: bees: {expected}")


@pytest.mark.parametrize("text", ["30", "H-A-R-D", "£"])
def test_line_that_a_voice_would_misread_needs_spoken_text(files, text):
    script = SCRIPT | {"lines": [{"speaker": "Clerk", "text": f"It says {text} on the roof."}]}
    files.write_drill(build_listening_drill(script=script))

    assert files.run_check(check_groups) == [
        "drills/listening/bees.yaml: bees: "
        f"Line 1 needs a `spoken` text that writes '{text}' in words."
    ]


@pytest.mark.parametrize("seconds", [89.9, 180.1])
def test_audio_lasts_from_90_to_180_seconds(files, seconds):
    files.write_drill(build_listening_drill())
    files.write_audio("bees", duration_seconds=seconds)

    assert files.run_check(check_groups) == [
        f"drills/listening/bees.yaml: bees: The audio lasts {seconds} s; expected 90 to 180."
    ]


def test_time_limit_must_exceed_the_audio_duration(files):
    item = build_choice_item(criterion="listening_paraphrase")
    files.write_diagnostic()
    files.write_section(
        Skill.LISTENING, build_form_group("call", item, script=SCRIPT, time_limit_seconds=95)
    )
    files.write_audio("call", duration_seconds=100)

    assert files.run_check(check_groups)[0] == (
        "forms/diagnostic/listening.yaml: call: "
        "time_limit_seconds is 95, but the audio lasts 100.0 s."
    )
