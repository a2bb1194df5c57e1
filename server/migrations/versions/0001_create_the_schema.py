"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "content_versions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("is_form", sa.Boolean(), nullable=False),
        sa.Column(
            "document", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_versions")),
    )
    op.create_table(
        "schools",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schools")),
        sa.UniqueConstraint("code", name=op.f("uq_schools_code")),
    )
    op.create_table(
        "administrators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_administrators_school_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_administrators")),
        sa.UniqueConstraint(
            "school_id", "username", name=op.f("uq_administrators_school_id_username")
        ),
    )
    op.create_table(
        "assessment_forms",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("version_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("diagnostic", "remeasure", name="assessmentkind", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["version_id"], ["content_versions.id"], name=op.f("fk_assessment_forms_version_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assessment_forms")),
    )
    op.create_table(
        "classes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_classes_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_classes")),
        sa.UniqueConstraint("school_id", "name", name=op.f("uq_classes_school_id_name")),
    )
    op.create_table(
        "courses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=True),
        sa.Column("slug", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "skill",
            sa.Enum("L", "R", "W", "S", name="skill", native_enum=False, length=64),
            nullable=True,
        ),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(school_id IS NULL) <> (slug IS NULL)", name=op.f("ck_courses_school_or_slug")
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_courses_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_courses")),
        sa.UniqueConstraint("slug", name=op.f("uq_courses_slug")),
    )
    op.create_index(op.f("ix_courses_school_id"), "courses", ["school_id"], unique=False)
    op.create_table(
        "drills",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("version_id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column(
            "skill",
            sa.Enum("L", "R", "W", "S", name="skill", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column(
            "criterion",
            sa.Enum(
                "listening_detail_and_spelling",
                "listening_paraphrase",
                "listening_distractors",
                "listening_following_structure",
                "reading_main_ideas",
                "reading_locating_information",
                "reading_evaluating_statements",
                "reading_inference",
                "writing_task_achievement",
                "writing_coherence_and_cohesion",
                "writing_lexical_resource",
                "writing_grammatical_range_and_accuracy",
                "speaking_fluency_and_coherence",
                "speaking_lexical_resource",
                "speaking_grammatical_range_and_accuracy",
                "speaking_pronunciation",
                name="criterion",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("band", sa.Double(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column("is_productive", sa.Boolean(), nullable=False),
        sa.Column(
            "question_type",
            sa.Enum(
                "single_choice",
                "true_false_not_given",
                "yes_no_not_given",
                "multiple_choice",
                "matching_headings",
                "matching_features",
                "matching_information",
                "sentence_endings",
                "map_labelling",
                "diagram_labelling",
                "form_completion",
                "note_completion",
                "table_completion",
                "flow_chart_completion",
                "summary_completion",
                "sentence_completion",
                "short_answer",
                "writing_task_1",
                "writing_task_2",
                "writing_paragraph",
                "speaking_part_1",
                "speaking_part_2",
                "speaking_part_3",
                name="questiontype",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("download_byte_size", sa.Integer(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["version_id"], ["content_versions.id"], name=op.f("fk_drills_version_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drills")),
    )
    op.create_table(
        "overview_snapshots",
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("audit_entry_id", sa.BigInteger(), nullable=True),
        sa.Column("student_count", sa.Integer(), nullable=False),
        sa.Column("mentor_count", sa.Integer(), nullable=False),
        sa.Column("unpaired_count", sa.Integer(), nullable=False),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("unpaired_review_count", sa.Integer(), nullable=False),
        sa.Column("mean_band", sa.Double(), nullable=True),
        sa.Column("mean_change", sa.Double(), nullable=True),
        sa.Column(
            "stage_counts",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "class_figures",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_overview_snapshots_school_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("school_id", name=op.f("pk_overview_snapshots")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("student", "mentor", name="role", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "selected_language",
            sa.Enum(
                "en", "zh", "vi", "ko", "ja", "es", name="language", native_enum=False, length=64
            ),
            nullable=True,
        ),
        sa.Column("target_band", sa.Double(), nullable=False),
        sa.Column("test_date", sa.Date(), nullable=True),
        sa.Column("mentor_id", sa.Uuid(), nullable=True),
        sa.Column("is_disabled", sa.Boolean(), nullable=False),
        sa.Column("is_mail_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["mentor_id"], ["users.id"], name=op.f("fk_users_mentor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_users_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("school_id", "username", name=op.f("uq_users_school_id_username")),
    )
    op.create_index(op.f("ix_users_mentor_id"), "users", ["mentor_id"], unique=False)
    op.create_index(
        op.f("ix_users_school_id_role_is_disabled"),
        "users",
        ["school_id", "role", "is_disabled"],
        unique=False,
    )
    op.create_index(
        op.f("ix_users_school_id_search_name_id"),
        "users",
        ["school_id", "search_name", "id"],
        unique=False,
        postgresql_include=["username"],
    )
    op.create_table(
        "assessments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("form_id", sa.Text(), nullable=False),
        sa.Column("version_id", sa.Text(), nullable=False),
        sa.Column("skills", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_form_repeated", sa.Boolean(), nullable=False),
        sa.Column("target_band", sa.Double(), nullable=False),
        sa.Column("overall_band", sa.Double(), nullable=True),
        sa.Column(
            "skill_bands", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "criterion_bands",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["form_id"], ["assessment_forms.id"], name=op.f("fk_assessments_form_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_assessments_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["version_id"], ["content_versions.id"], name=op.f("fk_assessments_version_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assessments")),
        sa.UniqueConstraint(
            "user_id",
            "number",
            name=op.f("uq_assessments_user_id_number"),
            postgresql_include=["submitted_at", "overall_band"],
        ),
    )
    op.create_index(
        op.f("ix_assessments_user_id"),
        "assessments",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("submitted_at IS NULL"),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("administrator_id", sa.Uuid(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["administrator_id"],
            ["administrators.id"],
            name=op.f("fk_audit_entries_administrator_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_audit_entries_school_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_audit_entries_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_administrator_id"),
        "audit_entries",
        ["administrator_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_school_id_id"), "audit_entries", ["school_id", "id"], unique=False
    )
    op.create_index(op.f("ix_audit_entries_user_id"), "audit_entries", ["user_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("administrator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "roster_import", "new_passwords", name="batchkind", native_enum=False, length=64
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "reading",
                "preview",
                "confirmed",
                "hashing",
                "saving",
                "done",
                "failed",
                name="batchstatus",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("outcome", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["administrator_id"],
            ["administrators.id"],
            name=op.f("fk_batches_administrator_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_batches_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_batches")),
    )
    op.create_index(
        op.f("ix_batches_administrator_id"), "batches", ["administrator_id"], unique=False
    )
    op.create_index(
        op.f("ix_batches_school_id_created_at"),
        "batches",
        ["school_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "chat_channels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("mentor_id", sa.Uuid(), nullable=False),
        sa.Column("student_read_up_to", sa.Integer(), nullable=False),
        sa.Column("mentor_read_up_to", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["mentor_id"], ["users.id"], name=op.f("fk_chat_channels_mentor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["users.id"],
            name=op.f("fk_chat_channels_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_channels")),
        sa.UniqueConstraint(
            "student_id", "mentor_id", name=op.f("uq_chat_channels_student_id_mentor_id")
        ),
    )
    op.create_index(
        op.f("ix_chat_channels_mentor_id"), "chat_channels", ["mentor_id"], unique=False
    )
    op.create_table(
        "class_courses",
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_class_courses_class_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["course_id"],
            ["courses.id"],
            name=op.f("fk_class_courses_course_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("class_id", "course_id", name=op.f("pk_class_courses")),
    )
    op.create_index(
        op.f("ix_class_courses_course_id"), "class_courses", ["course_id"], unique=False
    )
    op.create_table(
        "class_memberships",
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["class_id"],
            ["classes.id"],
            name=op.f("fk_class_memberships_class_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_class_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("class_id", "user_id", name=op.f("pk_class_memberships")),
    )
    op.create_index(
        op.f("ix_class_memberships_user_id"), "class_memberships", ["user_id"], unique=False
    )
    op.create_table(
        "consent_changes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("writing_ai", "speaking_ai", name="consentkind", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("granted", sa.Boolean(), nullable=False),
        sa.Column("text_version", sa.Text(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_consent_changes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_consent_changes")),
    )
    op.create_index(
        op.f("ix_consent_changes_user_id_kind_id"),
        "consent_changes",
        ["user_id", "kind", "id"],
        unique=False,
    )
    op.create_table(
        "console_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("administrator_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["administrator_id"],
            ["administrators.id"],
            name=op.f("fk_console_sessions_administrator_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_console_sessions")),
    )
    op.create_index(
        op.f("ix_console_sessions_administrator_id"),
        "console_sessions",
        ["administrator_id"],
        unique=False,
    )
    op.create_table(
        "lessons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=True),
        sa.Column("slug", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "criterion",
            sa.Enum(
                "listening_detail_and_spelling",
                "listening_paraphrase",
                "listening_distractors",
                "listening_following_structure",
                "reading_main_ideas",
                "reading_locating_information",
                "reading_evaluating_statements",
                "reading_inference",
                "writing_task_achievement",
                "writing_coherence_and_cohesion",
                "writing_lexical_resource",
                "writing_grammatical_range_and_accuracy",
                "speaking_fluency_and_coherence",
                "speaking_lexical_resource",
                "speaking_grammatical_range_and_accuracy",
                "speaking_pronunciation",
                name="criterion",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("drill_id", sa.Text(), nullable=True),
        sa.Column(
            "serialized_blocks",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(school_id IS NULL) <> (slug IS NULL)", name=op.f("ck_lessons_school_or_slug")
        ),
        sa.ForeignKeyConstraint(["drill_id"], ["drills.id"], name=op.f("fk_lessons_drill_id")),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_lessons_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lessons")),
        sa.UniqueConstraint("slug", name=op.f("uq_lessons_slug")),
    )
    op.create_index(op.f("ix_lessons_school_id"), "lessons", ["school_id"], unique=False)
    op.create_table(
        "notice_claims",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "digest", "review", "remeasure", name="noticekind", native_enum=False, length=64
            ),
            nullable=False,
        ),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notice_claims_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", "key", name=op.f("pk_notice_claims")),
    )
    op.create_table(
        "recordings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("file_format", sa.Text(), nullable=False),
        sa.Column("duration_seconds", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_recordings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recordings")),
    )
    op.create_index(op.f("ix_recordings_user_id"), "recordings", ["user_id"], unique=False)
    op.create_table(
        "reusable_comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("mentor_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["mentor_id"],
            ["users.id"],
            name=op.f("fk_reusable_comments_mentor_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reusable_comments")),
        sa.UniqueConstraint("mentor_id", "text", name=op.f("uq_reusable_comments_mentor_id_text")),
    )
    op.create_table(
        "scheduled_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Text(), nullable=False),
        sa.Column("version_id", sa.Text(), nullable=False),
        sa.Column("interval_index", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_scheduled_items_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["version_id"], ["content_versions.id"], name=op.f("fk_scheduled_items_version_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "item_id", name=op.f("pk_scheduled_items")),
    )
    op.create_index(
        op.f("ix_scheduled_items_user_id_due_at"),
        "scheduled_items",
        ["user_id", "due_at"],
        unique=False,
    )
    op.create_table(
        "attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "drill",
                "assessment",
                "scheduled_items",
                name="attemptkind",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column(
            "skill",
            sa.Enum("L", "R", "W", "S", name="skill", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("drill_id", sa.Text(), nullable=True),
        sa.Column("assessment_id", sa.Uuid(), nullable=True),
        sa.Column("version_id", sa.Text(), nullable=False),
        sa.Column("group_id", sa.Text(), nullable=False),
        sa.Column(
            "answers", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("max_score", sa.Integer(), nullable=True),
        sa.Column("error_types", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("recording_id", sa.Uuid(), nullable=True),
        sa.Column("rewrite_of_id", sa.Uuid(), nullable=True),
        sa.Column("ai_deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("review_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assessment_id"],
            ["assessments.id"],
            name=op.f("fk_attempts_assessment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["drill_id"], ["drills.id"], name=op.f("fk_attempts_drill_id")),
        sa.ForeignKeyConstraint(
            ["recording_id"],
            ["recordings.id"],
            name=op.f("fk_attempts_recording_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rewrite_of_id"],
            ["attempts.id"],
            name=op.f("fk_attempts_rewrite_of_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["version_id"], ["content_versions.id"], name=op.f("fk_attempts_version_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attempts")),
        sa.UniqueConstraint("assessment_id", "skill", name=op.f("uq_attempts_assessment_id_skill")),
    )
    op.create_index(
        op.f("ix_attempts_ai_deadline_at"),
        "attempts",
        ["ai_deadline_at"],
        unique=False,
        postgresql_where=sa.text("ai_deadline_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_attempts_recording_id"), "attempts", ["recording_id"], unique=False)
    op.create_index(op.f("ix_attempts_rewrite_of_id"), "attempts", ["rewrite_of_id"], unique=False)
    op.create_index(
        op.f("ix_attempts_user_id_created_at_id"),
        "attempts",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attempts_user_id_drill_id_created_at"),
        "attempts",
        ["user_id", "drill_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "chat_messages",
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("quoted_text", sa.Text(), nullable=True),
        sa.Column("assessment_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assessment_id"],
            ["assessments.id"],
            name=op.f("fk_chat_messages_assessment_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["chat_channels.id"],
            name=op.f("fk_chat_messages_channel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_chat_messages_sender_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("channel_id", "sequence", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "channel_id",
            "sender_id",
            "client_id",
            name=op.f("uq_chat_messages_channel_id_sender_id_client_id"),
        ),
    )
    op.create_index(
        op.f("ix_chat_messages_assessment_id"), "chat_messages", ["assessment_id"], unique=False
    )
    op.create_index(
        op.f("ix_chat_messages_sender_id_created_at"),
        "chat_messages",
        ["sender_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "course_lessons",
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("lesson_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"],
            ["courses.id"],
            name=op.f("fk_course_lessons_course_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lesson_id"],
            ["lessons.id"],
            name=op.f("fk_course_lessons_lesson_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("course_id", "lesson_id", name=op.f("pk_course_lessons")),
    )
    op.create_index(
        op.f("ix_course_lessons_lesson_id"), "course_lessons", ["lesson_id"], unique=False
    )
    op.create_table(
        "group_runs",
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("interruption_seconds", sa.Integer(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "answers", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("recording_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["assessment_id"],
            ["assessments.id"],
            name=op.f("fk_group_runs_assessment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recording_id"],
            ["recordings.id"],
            name=op.f("fk_group_runs_recording_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("assessment_id", "group_id", name=op.f("pk_group_runs")),
    )
    op.create_index(
        op.f("ix_group_runs_recording_id"), "group_runs", ["recording_id"], unique=False
    )
    op.create_table(
        "lesson_completions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lesson_id", sa.Uuid(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lesson_id"],
            ["lessons.id"],
            name=op.f("fk_lesson_completions_lesson_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_lesson_completions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lesson_completions")),
    )
    op.create_index(
        op.f("ix_lesson_completions_lesson_id"), "lesson_completions", ["lesson_id"], unique=False
    )
    op.create_index(
        op.f("ix_lesson_completions_user_id_completed_at"),
        "lesson_completions",
        ["user_id", "completed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lesson_completions_user_id_lesson_id_completed_at"),
        "lesson_completions",
        ["user_id", "lesson_id", "completed_at"],
        unique=False,
    )
    op.create_table(
        "measurements",
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "skill",
            sa.Enum("L", "R", "W", "S", name="skill", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column(
            "estimate", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("answered_ratio", sa.Double(), nullable=False),
        sa.Column(
            "cap_reason",
            sa.Enum(
                "missing_answer",
                "short_essay",
                "short_recording",
                name="capreason",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("error_types", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["assessment_id"],
            ["assessments.id"],
            name=op.f("fk_measurements_assessment_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("assessment_id", "skill", name=op.f("pk_measurements")),
    )
    op.create_table(
        "missions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "skill",
            sa.Enum("L", "R", "W", "S", name="skill", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("drill_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["assessment_id"],
            ["assessments.id"],
            name=op.f("fk_missions_assessment_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_missions")),
        sa.UniqueConstraint("assessment_id", "skill", name=op.f("uq_missions_assessment_id_skill")),
    )
    op.create_table(
        "roster_uploads",
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("file_bytes", sa.LargeBinary(), nullable=False),
        sa.Column(
            "preview", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("preview_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["batch_id"],
            ["batches.id"],
            name=op.f("fk_roster_uploads_batch_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("batch_id", name=op.f("pk_roster_uploads")),
    )
    op.create_table(
        "slips",
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("encrypted_password", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["batch_id"], ["batches.id"], name=op.f("fk_slips_batch_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_slips_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("batch_id", "username", name=op.f("pk_slips")),
    )
    op.create_index(op.f("ix_slips_user_id"), "slips", ["user_id"], unique=False)
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("mentor_id", sa.Uuid(), nullable=True),
        sa.Column("class_id", sa.Uuid(), nullable=True),
        sa.Column("lesson_id", sa.Uuid(), nullable=True),
        sa.Column("drill_id", sa.Text(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(lesson_id IS NULL) <> (drill_id IS NULL)", name=op.f("ck_tasks_lesson_or_drill")
        ),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_tasks_class_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["drill_id"], ["drills.id"], name=op.f("fk_tasks_drill_id")),
        sa.ForeignKeyConstraint(
            ["lesson_id"], ["lessons.id"], name=op.f("fk_tasks_lesson_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["mentor_id"], ["users.id"], name=op.f("fk_tasks_mentor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_tasks_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
    op.create_index(op.f("ix_tasks_class_id"), "tasks", ["class_id"], unique=False)
    op.create_index(op.f("ix_tasks_lesson_id"), "tasks", ["lesson_id"], unique=False)
    op.create_index(
        op.f("ix_tasks_mentor_id_created_at_id"),
        "tasks",
        ["mentor_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_tasks_school_id"), "tasks", ["school_id"], unique=False)
    op.create_table(
        "feedback_jobs",
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column(
            "step",
            sa.Enum(
                "analysis",
                "transcription",
                "rating",
                name="feedbackstep",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("step_run_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "analysis", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("transcript", sa.Text(), nullable=True),
        sa.Column("unrated_comment", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["attempt_id"],
            ["attempts.id"],
            name=op.f("fk_feedback_jobs_attempt_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("attempt_id", name=op.f("pk_feedback_jobs")),
    )
    op.create_index(
        op.f("ix_feedback_jobs_due_at"),
        "feedback_jobs",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("step IS NOT NULL"),
    )
    op.create_table(
        "ratings",
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "answer_key",
                "provisional",
                "ai",
                "mentor",
                name="bandsource",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column(
            "bands", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column(
            "annotations",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("transcript", sa.Text(), nullable=True),
        sa.Column("rater_id", sa.Uuid(), nullable=True),
        sa.Column("rated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attempt_id"], ["attempts.id"], name=op.f("fk_ratings_attempt_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["rater_id"], ["users.id"], name=op.f("fk_ratings_rater_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("attempt_id", "source", name=op.f("pk_ratings")),
    )
    op.create_index(
        op.f("ix_ratings_rater_id_rated_at_attempt_id"),
        "ratings",
        ["rater_id", "rated_at", "attempt_id"],
        unique=False,
    )
    op.create_table(
        "review_drafts",
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("mentor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["attempt_id"],
            ["attempts.id"],
            name=op.f("fk_review_drafts_attempt_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["mentor_id"], ["users.id"], name=op.f("fk_review_drafts_mentor_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("attempt_id", "mentor_id", name=op.f("pk_review_drafts")),
    )
    op.create_index(
        op.f("ix_review_drafts_mentor_id"), "review_drafts", ["mentor_id"], unique=False
    )
    op.create_table(
        "review_queue_entries",
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "assessment",
                "task",
                "requested",
                "practice",
                name="reviewreason",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attempt_id"],
            ["attempts.id"],
            name=op.f("fk_review_queue_entries_attempt_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["users.id"],
            name=op.f("fk_review_queue_entries_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("attempt_id", name=op.f("pk_review_queue_entries")),
    )
    op.create_index(
        op.f("ix_review_queue_entries_student_id"),
        "review_queue_entries",
        ["student_id"],
        unique=False,
    )
    op.create_table(
        "task_assignments",
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("assigned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["attempt_id"],
            ["attempts.id"],
            name=op.f("fk_task_assignments_attempt_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["users.id"],
            name=op.f("fk_task_assignments_student_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_task_assignments_task_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("task_id", "student_id", name=op.f("pk_task_assignments")),
    )
    op.create_index(
        op.f("ix_task_assignments_attempt_id"), "task_assignments", ["attempt_id"], unique=False
    )
    op.create_index(
        op.f("ix_task_assignments_student_id_done_at"),
        "task_assignments",
        ["student_id", "done_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_task_assignments_student_id_done_at"), table_name="task_assignments")
    op.drop_index(op.f("ix_task_assignments_attempt_id"), table_name="task_assignments")
    op.drop_table("task_assignments")
    op.drop_index(op.f("ix_review_queue_entries_student_id"), table_name="review_queue_entries")
    op.drop_table("review_queue_entries")
    op.drop_index(op.f("ix_review_drafts_mentor_id"), table_name="review_drafts")
    op.drop_table("review_drafts")
    op.drop_index(op.f("ix_ratings_rater_id_rated_at_attempt_id"), table_name="ratings")
    op.drop_table("ratings")
    op.drop_index(
        op.f("ix_feedback_jobs_due_at"),
        table_name="feedback_jobs",
        postgresql_where=sa.text("step IS NOT NULL"),
    )
    op.drop_table("feedback_jobs")
    op.drop_index(op.f("ix_tasks_school_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_mentor_id_created_at_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_lesson_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_class_id"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_index(op.f("ix_slips_user_id"), table_name="slips")
    op.drop_table("slips")
    op.drop_table("roster_uploads")
    op.drop_table("missions")
    op.drop_table("measurements")
    op.drop_index(
        op.f("ix_lesson_completions_user_id_lesson_id_completed_at"),
        table_name="lesson_completions",
    )
    op.drop_index(
        op.f("ix_lesson_completions_user_id_completed_at"), table_name="lesson_completions"
    )
    op.drop_index(op.f("ix_lesson_completions_lesson_id"), table_name="lesson_completions")
    op.drop_table("lesson_completions")
    op.drop_index(op.f("ix_group_runs_recording_id"), table_name="group_runs")
    op.drop_table("group_runs")
    op.drop_index(op.f("ix_course_lessons_lesson_id"), table_name="course_lessons")
    op.drop_table("course_lessons")
    op.drop_index(op.f("ix_chat_messages_sender_id_created_at"), table_name="chat_messages")
    op.drop_index(op.f("ix_chat_messages_assessment_id"), table_name="chat_messages")
    op.drop_table("chat_messages")
    op.drop_index(op.f("ix_attempts_user_id_drill_id_created_at"), table_name="attempts")
    op.drop_index(op.f("ix_attempts_user_id_created_at_id"), table_name="attempts")
    op.drop_index(op.f("ix_attempts_rewrite_of_id"), table_name="attempts")
    op.drop_index(op.f("ix_attempts_recording_id"), table_name="attempts")
    op.drop_index(
        op.f("ix_attempts_ai_deadline_at"),
        table_name="attempts",
        postgresql_where=sa.text("ai_deadline_at IS NOT NULL"),
    )
    op.drop_table("attempts")
    op.drop_index(op.f("ix_scheduled_items_user_id_due_at"), table_name="scheduled_items")
    op.drop_table("scheduled_items")
    op.drop_table("reusable_comments")
    op.drop_index(op.f("ix_recordings_user_id"), table_name="recordings")
    op.drop_table("recordings")
    op.drop_table("notice_claims")
    op.drop_index(op.f("ix_lessons_school_id"), table_name="lessons")
    op.drop_table("lessons")
    op.drop_index(op.f("ix_console_sessions_administrator_id"), table_name="console_sessions")
    op.drop_table("console_sessions")
    op.drop_index(op.f("ix_consent_changes_user_id_kind_id"), table_name="consent_changes")
    op.drop_table("consent_changes")
    op.drop_index(op.f("ix_class_memberships_user_id"), table_name="class_memberships")
    op.drop_table("class_memberships")
    op.drop_index(op.f("ix_class_courses_course_id"), table_name="class_courses")
    op.drop_table("class_courses")
    op.drop_index(op.f("ix_chat_channels_mentor_id"), table_name="chat_channels")
    op.drop_table("chat_channels")
    op.drop_index(op.f("ix_batches_school_id_created_at"), table_name="batches")
    op.drop_index(op.f("ix_batches_administrator_id"), table_name="batches")
    op.drop_table("batches")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_audit_entries_user_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_school_id_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_administrator_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(
        op.f("ix_assessments_user_id"),
        table_name="assessments",
        postgresql_where=sa.text("submitted_at IS NULL"),
    )
    op.drop_table("assessments")
    op.drop_index(
        op.f("ix_users_school_id_search_name_id"),
        table_name="users",
        postgresql_include=["username"],
    )
    op.drop_index(op.f("ix_users_school_id_role_is_disabled"), table_name="users")
    op.drop_index(op.f("ix_users_mentor_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("overview_snapshots")
    op.drop_table("drills")
    op.drop_index(op.f("ix_courses_school_id"), table_name="courses")
    op.drop_table("courses")
    op.drop_table("classes")
    op.drop_table("assessment_forms")
    op.drop_table("administrators")
    op.drop_table("schools")
    op.drop_table("content_versions")
