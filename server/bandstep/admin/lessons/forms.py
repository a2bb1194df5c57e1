from flask_wtf import FlaskForm
from wtforms import SelectChoice, SelectField, TextAreaField
from wtforms.validators import DataRequired, Length
from wtforms.widgets import NumberInput

from bandstep.admin.accounts.fields import parse_name
from bandstep.admin.forms import LineField, allow_blank, build_choices
from bandstep.admin.lessons.markup import format_markup, parse_markup
from bandstep.admin.lessons.service import LessonDetails, list_linkable_drills
from bandstep.admin.text import normalize_lines
from bandstep.content.models import Lesson
from bandstep.scoring.criteria import Criterion

MAX_LESSON_LENGTH = 20_000
MAX_LESSON_MINUTES = 120


def _parse_minutes(text: str) -> int:
    if text not in map(str, range(1, MAX_LESSON_MINUTES + 1)):
        raise ValueError(f"Enter a whole number from 1 to {MAX_LESSON_MINUTES}.")
    return int(text)


class LessonForm(FlaskForm):
    title = LineField("Title", parse_name)
    criterion = SelectField(
        "Criterion",
        choices=build_choices(
            [
                (criterion, f"{criterion.skill.display_name}: {criterion.display_name}")
                for criterion in Criterion
            ],
            "General",
        ),
        coerce=allow_blank(Criterion),
    )
    minutes = LineField("Minutes to read", _parse_minutes, default=5, widget=NumberInput())
    drill_id = SelectField(
        "Drill to practise it",
        coerce=allow_blank(str),
        description="Offered at the end of the lesson.",
    )
    text = TextAreaField(
        "Lesson text",
        [
            DataRequired("Write the lesson here."),
            Length(max=MAX_LESSON_LENGTH, message=f"Use at most {MAX_LESSON_LENGTH:,} characters."),
        ],
        filters=[normalize_lines],
    )

    def __init__(self, lesson: Lesson) -> None:
        saved_values = {"obj": lesson, "text": format_markup(lesson.blocks)} if lesson.id else {}
        super().__init__(**saved_values)
        self.drill_id.choices = [SelectChoice("", "No drill")] + [
            SelectChoice(drill_id, f"{title} (band {band:g})", optgroup=skill.display_name)
            for drill_id, title, skill, band in list_linkable_drills(lesson.drill_id)
        ]

    def build_details(self) -> LessonDetails:
        return LessonDetails(
            title=self.title.data,
            criterion=self.criterion.data,
            minutes=self.minutes.data,
            drill_id=self.drill_id.data,
            blocks=parse_markup(self.data["text"]),
        )
