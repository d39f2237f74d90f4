"""Notifications, notices and devices."""

import sqlalchemy as sa
from alembic import op

revision = "notifications"
down_revision = "accounts"


def upgrade() -> None:
    op.create_table(
        "notice_read_markers",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("read_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("notice_read_markers_member_id_fkey")
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("notice_read_markers_pkey")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "appointment_cancelled",
                "declaration_ready",
                "declaration_rejected",
                "fee_slip_issued",
                "fee_paid",
                "notice",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "audience",
            sa.Enum("everyone", "members", name="noticeaudience", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("audience_size", sa.Integer(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("sender_name", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "CASE kind WHEN 'notice'"
            " THEN member_id IS NULL AND num_nulls(audience, title, body, audience_size) = 0"
            " ELSE audience IS NULL AND num_nulls(member_id, target_id) = 0 END",
            name=op.f("notifications_kind_check"),
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("notifications_member_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("notifications_pkey")),
    )
    op.create_index(
        "notifications_inbox_index", "notifications", ["member_id", "created_at"], unique=False
    )
    op.create_index(
        "notifications_undelivered_index",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("delivered_at IS NULL"),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("token_digest", sa.LargeBinary(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column(
            "platform",
            sa.Enum("android", "ios", name="deviceplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("enabled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(member_id IS NULL) = (session_id IS NULL)", name=op.f("devices_owner_check")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("devices_member_id_fkey")),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["member_sessions.id"],
            name=op.f("devices_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("devices_pkey")),
        sa.UniqueConstraint("session_id", name=op.f("devices_session_id_key")),
        sa.UniqueConstraint("token_digest", name=op.f("devices_token_digest_key")),
    )
    op.create_index(op.f("devices_member_id_index"), "devices", ["member_id"], unique=False)
