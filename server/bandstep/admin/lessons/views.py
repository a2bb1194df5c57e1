from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from bandstep.admin.forms import render_form
from bandstep.admin.guard import get_administrator, get_school_id
from bandstep.admin.lessons import service
from bandstep.admin.lessons.forms import LessonForm
from bandstep.admin.paging import fetch_table_page
from bandstep.admin.records import get_available_record, get_school_record
from bandstep.content.models import Lesson
from bandstep.extensions import db

blueprint = Blueprint("lessons", __name__, url_prefix="/lessons")


@blueprint.get("")
def list_lessons() -> str:
    page = fetch_table_page(service.select_lessons(get_school_id()))
    return render_template("admin/lessons/list.html", page=page)


@blueprint.route("/new", methods=["GET", "POST"])
def create_lesson() -> ResponseReturnValue:
    return _handle_lesson_form(Lesson(school_id=get_school_id()))


@blueprint.get("/<uuid:lesson_id>")
def show_lesson(lesson_id: UUID) -> str:
    lesson = get_available_record(get_school_id(), Lesson, lesson_id)
    return render_template("admin/lessons/detail.html", lesson=lesson)


@blueprint.route("/<uuid:lesson_id>/edit", methods=["GET", "POST"])
def edit_lesson(lesson_id: UUID) -> ResponseReturnValue:
    return _handle_lesson_form(_get_own_lesson(lesson_id))


@blueprint.post("/<uuid:lesson_id>/delete")
def delete_lesson(lesson_id: UUID) -> ResponseReturnValue:
    service.retire_lesson(get_administrator(), _get_own_lesson(lesson_id))
    db.session.commit()
    flash("The lesson is deleted.")
    return redirect(url_for(".list_lessons"))


def _get_own_lesson(lesson_id: UUID) -> Lesson:
    return get_school_record(get_school_id(), Lesson, lesson_id)


def _handle_lesson_form(lesson: Lesson) -> ResponseReturnValue:
    form = LessonForm(lesson)
    if not form.validate_on_submit():
        return render_form("admin/lessons/form.html", form, lesson=lesson)
    service.save_lesson(get_administrator(), lesson, form.build_details())
    db.session.commit()
    flash("The lesson is saved. Students see it in any course that includes it.")
    return redirect(url_for(".show_lesson", lesson_id=lesson.id))
