from flask_wtf import FlaskForm
from wtforms import SelectField

from bandstep.admin.accounts.fields import parse_name
from bandstep.admin.forms import LineField, allow_blank, build_choices
from bandstep.scoring.criteria import Skill


class CourseForm(FlaskForm):
    title = LineField("Title", parse_name)
    skill = SelectField(
        "Skill",
        choices=build_choices([(skill, skill.display_name) for skill in Skill], "Several skills"),
        coerce=allow_blank(Skill),
    )
