"""The tables that hold a student's data. A test fails if one that references users is missing."""

from sqlalchemy import ColumnElement, bindparam, select

from bandstep.admin.audit.models import AuditEntry
from bandstep.admin.batches.models import Slip
from bandstep.assessments.models import Assessment, GroupRun, Measurement
from bandstep.attempts.models import Attempt, Rating, Recording
from bandstep.auth.models import AuthSession
from bandstep.chat.models import ChatChannel, ChatMessage
from bandstep.consents.models import ConsentChange
from bandstep.courses.models import LessonCompletion, Task, TaskAssignment
from bandstep.drills.models import ScheduledItem
from bandstep.extensions import Base
from bandstep.feedback.models import FeedbackJob, ReviewQueueEntry
from bandstep.missions.models import Mission
from bandstep.notifications.models import NoticeClaim
from bandstep.reviews.models import ReusableComment, ReviewDraft
from bandstep.schools.models import ClassMembership, SchoolClass, User

SECRET_COLUMN_NAMES = {"password_hash", "encrypted_password"}

_STUDENT_ID = bindparam("student_id", type_=User.id.type)
_ASSESSMENT_IDS = select(Assessment.id).where(Assessment.user_id == _STUDENT_ID)
_ATTEMPT_IDS = select(Attempt.id).where(Attempt.user_id == _STUDENT_ID)
_CHANNEL_IDS = select(ChatChannel.id).where(ChatChannel.student_id == _STUDENT_ID)
_CLASS_IDS = select(ClassMembership.class_id).where(ClassMembership.user_id == _STUDENT_ID)
_TASK_IDS = select(TaskAssignment.task_id).where(TaskAssignment.student_id == _STUDENT_ID)

# Each condition selects one student's rows, and takes the parameter student_id.
CONDITION_BY_MODEL: dict[type[Base], ColumnElement[bool]] = {
    User: User.id == _STUDENT_ID,
    Assessment: Assessment.user_id == _STUDENT_ID,
    Attempt: Attempt.user_id == _STUDENT_ID,
    AuditEntry: AuditEntry.user_id == _STUDENT_ID,
    AuthSession: AuthSession.user_id == _STUDENT_ID,
    ChatChannel: ChatChannel.student_id == _STUDENT_ID,
    ChatMessage: ChatMessage.channel_id.in_(_CHANNEL_IDS),
    ClassMembership: ClassMembership.user_id == _STUDENT_ID,
    ConsentChange: ConsentChange.user_id == _STUDENT_ID,
    FeedbackJob: FeedbackJob.attempt_id.in_(_ATTEMPT_IDS),
    GroupRun: GroupRun.assessment_id.in_(_ASSESSMENT_IDS),
    LessonCompletion: LessonCompletion.user_id == _STUDENT_ID,
    Measurement: Measurement.assessment_id.in_(_ASSESSMENT_IDS),
    Mission: Mission.assessment_id.in_(_ASSESSMENT_IDS),
    NoticeClaim: NoticeClaim.user_id == _STUDENT_ID,
    Rating: Rating.attempt_id.in_(_ATTEMPT_IDS),
    Recording: Recording.user_id == _STUDENT_ID,
    ReusableComment: ReusableComment.mentor_id == _STUDENT_ID,
    ReviewDraft: ReviewDraft.attempt_id.in_(_ATTEMPT_IDS),
    ReviewQueueEntry: ReviewQueueEntry.student_id == _STUDENT_ID,
    ScheduledItem: ScheduledItem.user_id == _STUDENT_ID,
    SchoolClass: SchoolClass.id.in_(_CLASS_IDS),
    Slip: Slip.user_id == _STUDENT_ID,
    Task: Task.id.in_(_TASK_IDS),
    TaskAssignment: TaskAssignment.student_id == _STUDENT_ID,
}
