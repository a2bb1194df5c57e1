"""What a mentor writes in a review, and the checks that it fits its attempt."""

from dataclasses import dataclass

from bandstep.analysis.offsets import count_utf16_units
from bandstep.attempts.models import Annotation, Attempt, CriterionBand, Rating
from bandstep.errors import InvalidFieldError
from bandstep.scoring.criteria import Criterion

# A phone's player can report a slightly longer duration than the server measured.
AUDIO_TOLERANCE_SECONDS = 1


@dataclass(frozen=True)
class ReviewContent:
    criterion_bands: dict[Criterion, float]
    comment: str
    annotations: tuple[Annotation, ...] = ()

    @property
    def criterion_band_list(self) -> list[CriterionBand]:
        return [CriterionBand(*entry) for entry in self.criterion_bands.items()]


def extract_review_content(rating: Rating) -> ReviewContent:
    """Return the content that rating was saved with."""
    return ReviewContent(rating.criterion_bands, rating.comment, tuple(rating.annotation_list))


def validate_review_content(content: ReviewContent, attempt: Attempt) -> None:
    """Raise InvalidFieldError if a band or an annotation does not fit attempt."""
    if any(criterion.skill is not attempt.skill for criterion in content.criterion_bands):
        message = f"Every criterion must belong to skill {attempt.skill}."
        raise InvalidFieldError("criterionBands", "validation_failed", message)
    for index, annotation in enumerate(content.annotations):
        if problem := _find_annotation_problem(annotation, attempt):
            raise InvalidFieldError(f"annotations.{index}", "validation_failed", problem)


def _find_annotation_problem(annotation: Annotation, attempt: Attempt) -> str | None:
    if annotation.criterion.skill is not attempt.skill:
        return f"criterion must belong to skill {attempt.skill}."
    if attempt.text and not _is_text_range(annotation, attempt.text):
        return "An essay's annotation needs start < end within the essay, and no audioSeconds."
    if attempt.recording and not _is_timestamp(annotation, attempt.recording.duration_seconds):
        return "A recording's annotation needs audioSeconds within it, and no start or end."
    return None


def _is_text_range(annotation: Annotation, text: str) -> bool:
    if annotation.start is None or annotation.end is None or annotation.audio_seconds is not None:
        return False
    return 0 <= annotation.start < annotation.end <= count_utf16_units(text)


def _is_timestamp(annotation: Annotation, duration_seconds: float) -> bool:
    if annotation.audio_seconds is None or (annotation.start, annotation.end) != (None, None):
        return False
    return 0 <= annotation.audio_seconds <= duration_seconds + AUDIO_TOLERANCE_SECONDS
