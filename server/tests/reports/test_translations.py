from pathlib import Path

import pytest

from bandstep import reports
from dev.factories.assessments import complete_assessment
from tests.support.translations import TRANSLATED_LANGUAGES, find_catalogue_problems


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_catalogue_is_complete_and_compiled(language):
    assert find_catalogue_problems(Path(reports.__file__).parent, language) == []


def test_each_language_has_its_own_text_and_the_english_names(student, student_client):
    url = f"/reports/{complete_assessment(student).id}"

    criteria = [
        student_client.get(f"{url}?lang={language}").json["sections"][0]["criteria"][0]
        for language in ("en", *TRANSLATED_LANGUAGES)
    ]

    assert len({criterion["explanation"]["level"] for criterion in criteria}) == 6
    assert {criterion["name"] for criterion in criteria} == {"Detail and Spelling"}
