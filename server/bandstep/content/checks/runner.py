"""Runs every check."""

from bandstep.content.bank import QuestionBank
from bandstep.content.checks.balance import check_option_balance
from bandstep.content.checks.drills import check_band_coverage, check_drill_files
from bandstep.content.checks.forms import check_form_reuse, check_form_sections
from bandstep.content.checks.groups import check_groups
from bandstep.content.checks.integrity import check_integrity
from bandstep.content.errors import Problem

CHECKS = (
    check_integrity,
    check_groups,
    check_form_sections,
    check_form_reuse,
    check_drill_files,
    check_band_coverage,
    check_option_balance,
)


def find_problems(bank: QuestionBank) -> list[Problem]:
    """Return the problems that CHECKS find in bank."""
    return [problem for check in CHECKS for problem in check(bank)]
