from datetime import date, timedelta

from balcao.applications.models import MembershipApplication
from balcao.brazil.identifiers import complete_cpf
from balcao.core.clock import get_now, get_union_today
from balcao.privacy.models import DeletionRequest, DeletionSource
from dev.seed.demo import Demo
from dev.seed.members import build_email

APPLICANTS = [
    ("Beatriz Campos Leal", "Lojas Girassol", "Vendedora"),
    ("Wesley Andrade Pinto", "Atacadão do Vale", "Repositor"),
    ("Jéssica Monteiro Luz", "Ótica Bela Vista", "Consultora de vendas"),
]


async def seed_applications(demo: Demo) -> None:
    for index, (name, employer, job_title) in enumerate(APPLICANTS):
        submitted_at = get_now() - timedelta(hours=50 - index * 19)
        demo.session.add(
            MembershipApplication(
                created_at=submitted_at,
                accepted_at=submitted_at,
                agreement_version="1",
                cpf=complete_cpf(f"{604_118_250 + index * 9_137}"),
                name=name,
                birth_date=date(1996 + index * 3, 2 + index, 14),
                email=build_email(name),
                phone=f"1999555200{index}",
                employer=employer,
                job_title=job_title,
                admission_date=get_union_today() - timedelta(days=40 + index * 95),
                postal_code="13990010",
                street="Rua das Acácias",
                number=str(85 + index * 130),
                district="Centro",
                city="Vale Sereno",
                state="SP",
            )
        )


async def seed_deletion_request(demo: Demo) -> None:
    member = demo.other_members[-1]
    demo.session.add(DeletionRequest(member_id=member.id, source=DeletionSource.APP))
