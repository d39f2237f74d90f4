from datetime import datetime, timedelta
from uuid import UUID

from balcao.core.clock import get_now
from balcao.notifications.models import (
    NoticeAudience,
    NoticeReadMarker,
    Notification,
    NotificationKind,
)
from balcao.notifications.notices import measure_audience
from balcao.staff.models import StaffRole
from dev.seed.demo import Demo

UNREAD_PERIOD = timedelta(days=2)

# Age, audience, title and body.
NOTICES = [
    (
        timedelta(hours=3),
        NoticeAudience.MEMBERS,
        "Novos horários no dentista",
        "Abrimos a agenda das próximas semanas. Marque pelo aplicativo, para você ou seus "
        "dependentes.",
    ),
    (
        timedelta(days=6, hours=2),
        NoticeAudience.EVERYONE,
        "Plantão jurídico aos sábados",
        "Dúvidas sobre rescisão, férias ou hora extra? O plantão atende na sede, das 9h ao "
        "meio-dia, sem hora marcada.",
    ),
    (
        timedelta(days=27, hours=5),
        NoticeAudience.EVERYONE,
        "Sua carteirinha agora fica no celular",
        "Entre com seu CPF uma vez e ela funciona até sem internet.",
    ),
]


def add_notification(
    demo: Demo, kind: NotificationKind, target_id: UUID, created_at: datetime
) -> None:
    """Add a past notification to the active member's inbox."""
    demo.session.add(
        Notification(
            kind=kind,
            member_id=demo.members_by_scenario["active"].id,
            target_id=target_id,
            created_at=created_at,
            delivered_at=created_at,
            read_at=created_at if created_at < get_now() - UNREAD_PERIOD else None,
        )
    )


async def seed_notices(demo: Demo) -> None:
    audience_size = (await measure_audience(demo.session)).member_count
    demo.session.add_all(
        Notification(
            kind=NotificationKind.NOTICE,
            created_at=get_now() - age,
            delivered_at=get_now() - age,
            audience=audience,
            audience_size=audience_size,
            title=title,
            body=body,
            sender_name=demo.staff[StaffRole.COMMUNICATIONS].name,
        )
        for age, audience, title, body in NOTICES
    )
    member_id = demo.members_by_scenario["active"].id
    demo.session.add(NoticeReadMarker(member_id=member_id, read_until=get_now() - UNREAD_PERIOD))
