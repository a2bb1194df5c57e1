from collections.abc import Callable
from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from bandstep.admin.administrators.models import Administrator
from bandstep.admin.courses import service
from bandstep.admin.courses.assignments import assign_course_classes, list_course_classes
from bandstep.admin.courses.forms import CourseForm
from bandstep.admin.forms import render_form
from bandstep.admin.guard import get_administrator, get_school_id
from bandstep.admin.lessons.service import list_addable_lessons
from bandstep.admin.paging import fetch_table_page
from bandstep.admin.records import get_available_record, get_school_record
from bandstep.content.models import Course, Lesson
from bandstep.extensions import db

blueprint = Blueprint("courses", __name__, url_prefix="/courses")


@blueprint.get("")
def list_courses() -> str:
    page = fetch_table_page(service.select_courses(get_school_id()))
    return render_template("admin/courses/list.html", page=page)


@blueprint.route("/new", methods=["GET", "POST"])
def create_course() -> ResponseReturnValue:
    return _handle_course_form(Course(school_id=get_school_id()))


@blueprint.get("/<uuid:course_id>")
def show_course(course_id: UUID) -> str:
    course = get_available_record(get_school_id(), Course, course_id)
    return render_template(
        "admin/courses/detail.html",
        course=course,
        classes=list_course_classes(get_school_id(), course),
        addable_lessons=list_addable_lessons(course),
    )


@blueprint.route("/<uuid:course_id>/edit", methods=["GET", "POST"])
def edit_course(course_id: UUID) -> ResponseReturnValue:
    return _handle_course_form(_get_own_course(course_id))


@blueprint.post("/<uuid:course_id>/delete")
def delete_course(course_id: UUID) -> ResponseReturnValue:
    service.delete_course(get_administrator(), _get_own_course(course_id))
    db.session.commit()
    flash("The course is deleted.")
    return redirect(url_for(".list_courses"))


@blueprint.post("/<uuid:course_id>/classes")
def assign_classes(course_id: UUID) -> ResponseReturnValue:
    course = get_available_record(get_school_id(), Course, course_id)
    assign_course_classes(get_administrator(), course, request.form.getlist("class_id", type=UUID))
    db.session.commit()
    flash("The course’s classes are saved.")
    return redirect(url_for(".show_course", course_id=course_id))


@blueprint.post("/<uuid:course_id>/lessons/<uuid:lesson_id>/add")
def add_lesson(course_id: UUID, lesson_id: UUID) -> ResponseReturnValue:
    return _change_lessons(service.add_lesson, course_id, lesson_id)


@blueprint.post("/<uuid:course_id>/lessons/<uuid:lesson_id>/remove")
def remove_lesson(course_id: UUID, lesson_id: UUID) -> ResponseReturnValue:
    return _change_lessons(service.remove_lesson, course_id, lesson_id)


@blueprint.post("/<uuid:course_id>/lessons/<uuid:lesson_id>/move-up")
def move_lesson_up(course_id: UUID, lesson_id: UUID) -> ResponseReturnValue:
    return _change_lessons(service.move_lesson_up, course_id, lesson_id)


def _get_own_course(course_id: UUID) -> Course:
    return get_school_record(get_school_id(), Course, course_id)


def _handle_course_form(course: Course) -> ResponseReturnValue:
    form = CourseForm(obj=course)
    if not form.validate_on_submit():
        return render_form("admin/courses/form.html", form, course=course)
    service.save_course(get_administrator(), course, form.title.data, form.skill.data)
    db.session.commit()
    flash("The course is saved.")
    return redirect(url_for(".show_course", course_id=course.id))


def _change_lessons(
    change: Callable[[Administrator, Course, Lesson], None], course_id: UUID, lesson_id: UUID
) -> ResponseReturnValue:
    lesson = get_available_record(get_school_id(), Lesson, lesson_id)
    change(get_administrator(), _get_own_course(course_id), lesson)
    db.session.commit()
    return redirect(url_for(".show_course", course_id=course_id))
