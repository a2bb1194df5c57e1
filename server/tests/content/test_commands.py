from bandstep.content.models import Drill
from bandstep.extensions import db
from tests.content.banks import build_gap_item, build_reading_drill
from tests.support.queries import count_queries


def test_check_fails_and_names_the_file_item_and_cause(files, run_command):
    files.write_drill(build_reading_drill(build_gap_item(max_word_count=1)))

    result = run_command("check")

    assert result.exit_code == 1
    assert "drills/reading/bees.yaml: bees.q1: The accepted answer 'the roof'" in result.output


def test_check_runs_no_query(run_command):
    assert count_queries(lambda: run_command("check")) == 0


def test_load_stores_nothing_when_a_check_fails(files, run_command):
    files.write_diagnostic()
    files.write_drill(build_reading_drill(build_gap_item(max_word_count=1)))

    assert run_command("load").exit_code == 1
    assert db.session.get(Drill, "bees") is None


def test_load_of_the_current_bank_changes_nothing(app):
    result = app.test_cli_runner().invoke(args=["content", "load"])

    assert result.output == "Loaded. New or changed drills and forms: 0.\n"
