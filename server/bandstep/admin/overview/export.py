"""The progress workbook: one row per enabled student. It can be imported as a roster."""

from bandstep.admin.accounts.search import select_accounts, select_joined_class_names
from bandstep.admin.overview.progress import PROGRESS
from bandstep.admin.roster.columns import CLASS_SEPARATOR
from bandstep.admin.workbooks import CellValue
from bandstep.extensions import db
from bandstep.reviews.queue import count_waiting_attempts
from bandstep.schools.models import School, User

WIDTH_BY_HEADER = {
    "Username": 18,
    "Name": 28,
    "Class": 20,
    "Mentor": 22,
    "Stage": 18,
    "Cycle": 8,
    "First band": 12,
    "Latest band": 12,
    "Change": 10,
    "Target band": 12,
    "Test date": 12,
    "Last practice": 14,
    "Waiting reviews": 16,
}


def list_progress_rows(school: School) -> list[list[CellValue]]:
    """Return the cells under WIDTH_BY_HEADER, ordered by name."""
    is_in_school = User.school_id == school.id
    review_counts = count_waiting_attempts(is_in_school)
    statement = select_accounts(is_in_school).join(PROGRESS, PROGRESS.c.student_id == User.id)
    class_names = select_joined_class_names(f"{CLASS_SEPARATOR} ").label("roster_class_names")
    return [
        [
            row.username,
            row.display_name,
            row.roster_class_names,
            row.mentor_name,
            row.stage,
            row.cycle_number,
            row.first_band,
            row.overall_band,
            row.band_change,
            row.target_band,
            row.test_date,
            row.last_activity_at and row.last_activity_at.astimezone(school.zone_info).date(),
            review_counts[row.id],
        ]
        for row in db.session.execute(statement.add_columns(class_names, User.test_date, PROGRESS))
    ]
