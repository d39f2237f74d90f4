"""The postal code table."""

import sqlalchemy as sa
from alembic import op

revision = "postal_codes"
down_revision = "jobs"


def upgrade() -> None:
    op.create_table(
        "postal_codes",
        sa.Column("code", sa.Text(), primary_key=True),
        sa.Column("street", sa.Text()),
        sa.Column("district", sa.Text()),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.CheckConstraint("code ~ '^[0-9]{8}$'", name="code"),
    )
