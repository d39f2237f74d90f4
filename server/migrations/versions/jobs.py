"""Long staff jobs and their progress."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "jobs"
down_revision = "notifications"


def upgrade() -> None:
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), sa.ForeignKey("staff_accounts.id")),
        sa.Column("parameters", JSONB(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                *("queued", "running", "succeeded", "failed"),
                name="jobstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("completed_count", sa.Integer(), nullable=False),
        sa.Column("total_count", sa.Integer()),
        sa.Column("result", JSONB()),
        sa.Column("error_code", sa.Text()),
        sa.Column("error_cause", sa.Text()),
        sa.Column("finished_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "jobs_created_at_index", "jobs", ["created_at"], postgresql_where="finished_at IS NULL"
    )
