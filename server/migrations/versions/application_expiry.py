"""Gives rejected membership applications an expiry."""

import sqlalchemy as sa
from alembic import op

revision = "application_expiry"
down_revision = "applications"


def upgrade() -> None:
    op.add_column("membership_applications", sa.Column("expires_at", sa.DateTime(timezone=True)))
    # The period of earlier rejections starts now, so that the upgrade itself deletes nothing.
    op.execute(
        "UPDATE membership_applications SET expires_at = now() + interval '180 days' "
        "WHERE status = 'rejected'"
    )
