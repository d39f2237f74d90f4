"""Professionals, procedures, slots, blocks and appointments."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "clinic"
down_revision = "content"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "procedures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "specialty",
            sa.Enum("medical", "dental", name="specialty", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("duration_min > 0", name=op.f("procedures_duration_check")),
        sa.PrimaryKeyConstraint("id", name=op.f("procedures_pkey")),
    )
    op.create_table(
        "professionals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "specialty",
            sa.Enum("medical", "dental", name="specialty", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("practice_area", sa.Text(), nullable=True),
        sa.Column("photo_path", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("professionals_pkey")),
    )
    op.create_table(
        "schedule_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("professional_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("schedule_blocks_time_range_check")),
        sa.ForeignKeyConstraint(
            ["professional_id"],
            ["professionals.id"],
            name=op.f("schedule_blocks_professional_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("schedule_blocks_pkey")),
    )
    op.create_index(
        op.f("schedule_blocks_professional_id_ends_at_index"),
        "schedule_blocks",
        ["professional_id", "ends_at"],
        unique=False,
    )
    op.create_table(
        "slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("professional_id", sa.Uuid(), nullable=False),
        sa.Column("procedure_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("booked", sa.Integer(), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("professional_id"), "="),
            (sa.text("tstzrange(starts_at, ends_at)"), "&&"),
            using="gist",
            name="slots_overlap_exclusion",
        ),
        sa.CheckConstraint("booked BETWEEN 0 AND capacity", name=op.f("slots_booked_check")),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("slots_time_range_check")),
        sa.ForeignKeyConstraint(
            ["professional_id"], ["professionals.id"], name=op.f("slots_professional_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("slots_pkey")),
    )
    op.create_index(
        op.f("slots_professional_id_starts_at_index"),
        "slots",
        ["professional_id", "starts_at"],
        unique=False,
    )
    op.create_index(op.f("slots_starts_at_index"), "slots", ["starts_at"], unique=False)
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("patient_dependent_id", sa.Uuid(), nullable=True),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("procedure_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "cancelled",
                "attended",
                "missed",
                name="appointmentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("schedule_block_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(status = 'cancelled') = (cancelled_at IS NOT NULL)",
            name=op.f("appointments_cancellation_check"),
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("appointments_member_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["patient_dependent_id"],
            ["dependents.id"],
            name=op.f("appointments_patient_dependent_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["procedure_id"], ["procedures.id"], name=op.f("appointments_procedure_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["schedule_block_id"],
            ["schedule_blocks.id"],
            name=op.f("appointments_schedule_block_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["slot_id"], ["slots.id"], name=op.f("appointments_slot_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("appointments_pkey")),
    )
    op.create_index(
        op.f("appointments_member_id_index"), "appointments", ["member_id"], unique=False
    )
    op.create_index(
        op.f("appointments_patient_dependent_id_index"),
        "appointments",
        ["patient_dependent_id"],
        unique=False,
    )
    op.create_index(
        op.f("appointments_schedule_block_id_index"),
        "appointments",
        ["schedule_block_id"],
        unique=False,
    )
    op.create_index(op.f("appointments_slot_id_index"), "appointments", ["slot_id"], unique=False)
