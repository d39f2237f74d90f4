"""Gives rejected membership applications an expiry."""

import sqlalchemy as sa
from alembic import op

revision = "application_expiry"
down_revision = "applications"


def upgrade() -> None:
    # Earlier rejections get none: they were stored under a policy that did not delete them.
    op.add_column("membership_applications", sa.Column("expires_at", sa.DateTime(timezone=True)))
