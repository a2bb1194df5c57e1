import pytest

from bandstep.extensions import db
from bandstep.reviews.models import ReusableComment
from dev.factories.schools import create_mentor
from tests.support.clients import create_client


def add_comment(client, text):
    return client.post("/reusable-comments", json={"text": text})


def list_texts(client):
    return [comment["text"] for comment in client.get("/reusable-comments").json]


def test_comments_are_listed_newest_first(mentor_client):
    add_comment(mentor_client, "Give an example.")
    add_comment(mentor_client, "Fewer fillers.")

    assert list_texts(mentor_client) == ["Fewer fillers.", "Give an example."]


def test_repeated_text_returns_the_same_comment(mentor_client):
    comment = add_comment(mentor_client, "Give an example.").json

    assert add_comment(mentor_client, " Give an example. ").json["id"] == comment["id"]


@pytest.mark.parametrize("text", ["", " ", "x" * 501], ids=["empty", "blank", "too long"])
def test_invalid_text_is_refused(mentor_client, text):
    assert list(add_comment(mentor_client, text).json["fieldErrors"]) == ["text"]


def test_mentor_keeps_at_most_100_comments(mentor, mentor_client):
    db.session.add_all(
        ReusableComment(mentor_id=mentor.id, text=str(index)) for index in range(100)
    )
    db.session.commit()

    assert add_comment(mentor_client, "One more.").json["code"] == "too_many_comments"


def test_deleted_comment_leaves_the_list(mentor_client):
    comment_id = add_comment(mentor_client, "Give an example.").json["id"]

    mentor_client.delete(f"/reusable-comments/{comment_id}")

    assert list_texts(mentor_client) == []


def test_other_mentor_can_neither_see_nor_delete_a_comment(school, mentor_client):
    comment_id = add_comment(mentor_client, "Give an example.").json["id"]
    other_client = create_client(create_mentor(school, "Tom Reed"))

    assert list_texts(other_client) == []
    assert other_client.delete(f"/reusable-comments/{comment_id}").status_code == 404
