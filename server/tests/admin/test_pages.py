from io import BytesIO

import pytest

from dev.factories.schools import create_student

LIST_PATHS = [
    "",
    "accounts",
    "audit",
    "batches",
    "classes",
    "courses",
    "lessons",
    "pairings",
    "pairings/mentors",
    "privacy",
    "progress-export",
]


@pytest.mark.parametrize("path", LIST_PATHS)
def test_page_opens_for_an_empty_school(console, path):
    assert console.get(f"/admin/{path}").status_code == 200


@pytest.mark.parametrize(
    ("path", "expected_status", "expected_title"),
    [
        ("/admin/unknown", 404, "Page not found"),
        ("/admin/accounts/00000000-0000-0000-0000-000000000000", 404, "Page not found"),
        ("/admin/sign-out", 405, "This page cannot be opened directly"),
    ],
)
def test_error_is_a_page(console, path, expected_status, expected_title):
    response = console.get(path)

    assert response.status_code == expected_status
    assert f"<h1>{expected_title}</h1>" in response.text


def test_post_without_a_csrf_token_gets_an_error_page(console, student):
    response = console.post(f"/admin/accounts/{student.id}/disable")

    assert response.status_code == 400
    assert "<h1>This form has expired</h1>" in response.text


def test_upload_over_5_mb_gets_an_error_page(console):
    response = console.submit("/admin/roster", file=(BytesIO(b"x" * 6_000_000), "roster.csv"))

    assert response.status_code == 413
    assert "A roster can be up to 5 MB" in response.text


def test_page_has_a_content_security_policy(browser):
    policy = browser.get("/admin/sign-in").headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'self';")


def test_markup_in_a_name_stays_text(console, school):
    create_student(school, "<b>Linh</b>", username="linh")

    html = console.get("/admin/accounts").text

    assert "&lt;b&gt;Linh&lt;/b&gt;" in html
    assert "<b>" not in html


@pytest.mark.parametrize("query", ["page=0", "page=99999999999999999999", "class=x", "q=%00"])
def test_invalid_query_argument_shows_the_nearest_page(console, student, query):
    assert "Linh Tran" in console.read_page(f"/admin/accounts?{query}")
