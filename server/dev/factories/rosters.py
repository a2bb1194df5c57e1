from itertools import cycle, product

from bandstep.admin.administrators.models import Administrator
from bandstep.admin.batches.models import Batch
from bandstep.admin.batches.runner import run_next_step
from bandstep.admin.roster.service import confirm_import, start_import
from bandstep.extensions import db

_GIVEN_NAMES = [
    "Linh",
    "Mateo",
    "Yui",
    "Jiho",
    "Wei",
    "Sofía",
    "Minh",
    "Haruto",
    "Camila",
    "Seoyeon",
    "Ana",
    "Kenji",
    "Thảo",
    "Diego",
    "Mei",
]
_FAMILY_NAMES = [
    "Nguyễn",
    "García",
    "Sato",
    "Park",
    "Chen",
    "Trần",
    "López",
    "Kim",
    "Wang",
    "Suzuki",
    "Phạm",
]
_MENTOR_BY_CLASS = {
    "Evening": "Emma Walsh",
    "Morning": "Daniel Reid",
    "Weekend": "Priya Nair",
    "Intensive": "Tom Becker",
}


def build_roster_csv(row_count: int) -> str:
    """Return a roster of four mentors, one per class, and students whose usernames are numbers."""
    lines = ["Username,Name,Role,Class,Mentor,Target band,Test date"]
    for class_name, mentor_name in _MENTOR_BY_CLASS.items():
        lines.append(f"{mentor_name.replace(' ', '.')},{mentor_name},mentor,{class_name},,,")
    names = cycle(product(_FAMILY_NAMES, _GIVEN_NAMES))
    classes = cycle(_MENTOR_BY_CLASS.items())
    bands = cycle([7.0, 6.5, 6.0])
    for number in range(1, row_count - len(_MENTOR_BY_CLASS) + 1):
        (family_name, given_name), (class_name, mentor_name) = next(names), next(classes)
        lines.append(
            f"{number:05},{given_name} {family_name},student,{class_name},{mentor_name},"
            f"{next(bands)},"
        )
    return "\n".join(lines)


def run_batch(batch: Batch) -> Batch:
    """Run batch's steps as a worker would, until it ends or waits for a confirmation."""
    while run_next_step(batch.id):
        db.session.commit()
    return batch


def preview_roster(administrator: Administrator, csv_text: str) -> Batch:
    """Upload a roster, and return its batch with the preview ready."""
    return run_batch(start_import(administrator, csv_text.encode(), "roster.csv"))


def start_hashing(administrator: Administrator, csv_text: str) -> Batch:
    """Confirm a roster, and return its batch after the first hashing step."""
    batch = preview_roster(administrator, csv_text)
    confirm_import(administrator, batch, preview_number=1)
    run_next_step(batch.id)
    run_next_step(batch.id)
    db.session.commit()
    return batch


def import_roster(administrator: Administrator, csv_text: str) -> Batch:
    """Import a roster, and return the batch that holds its slips."""
    return run_batch(start_hashing(administrator, csv_text))
