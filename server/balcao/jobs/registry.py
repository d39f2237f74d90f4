"""Everything that the job process runs."""

from datetime import timedelta

from balcao.content_files.cleanup import delete_unreferenced_files
from balcao.fees.billing import BILLING_JOB
from balcao.imports.jobs import IMPORT_STEP_JOB
from balcao.imports.service import delete_expired_import_files
from balcao.jobs.cleanup import delete_expired_rows
from balcao.jobs.kinds import JobKind, PeriodicTask
from balcao.mail.service import deliver_due_emails
from balcao.member_spreadsheets.exporting import MEMBER_EXPORT_JOB, delete_expired_member_exports
from balcao.notifications.delivery import deliver_pending_notifications
from balcao.notifications.devices import delete_idle_visitor_devices
from balcao.payments.return_imports import RETURN_IMPORT_JOB
from balcao.slips.remittances import REMITTANCE_JOB

JOB_KINDS: list[JobKind] = [
    IMPORT_STEP_JOB,
    MEMBER_EXPORT_JOB,
    BILLING_JOB,
    REMITTANCE_JOB,
    RETURN_IMPORT_JOB,
]

PERIODIC_TASKS = [
    PeriodicTask(deliver_due_emails, timedelta(minutes=1)),
    PeriodicTask(deliver_pending_notifications, timedelta(seconds=10)),
    PeriodicTask(delete_idle_visitor_devices, timedelta(days=1)),
    PeriodicTask(delete_expired_rows, timedelta(hours=1)),
    PeriodicTask(delete_unreferenced_files, timedelta(hours=6)),
    PeriodicTask(delete_expired_import_files, timedelta(hours=1)),
    PeriodicTask(delete_expired_member_exports, timedelta(hours=1)),
]

JOB_KINDS_BY_NAME = {kind.name: kind for kind in JOB_KINDS}
