from sqlalchemy import update

from balcao.brazil.identifiers import complete_cnpj
from balcao.staff.accounts import create_staff_account
from balcao.staff.models import StaffRole
from balcao.staff.schemas import StaffAccountCreation
from balcao.union.models import UnionSettings
from dev.seed.demo import Demo, read_demo_accounts

STAFF_NAMES = {
    StaffRole.ADMINISTRATOR: "Sônia Barreto",
    StaffRole.FRONT_DESK: "Rita Campos",
    StaffRole.CLINIC: "Denise Moura",
    StaffRole.TREASURY: "Otávio Nunes",
    StaffRole.COMMUNICATIONS: "Caio Tavares",
}


async def seed_union(demo: Demo) -> None:
    await demo.session.execute(
        update(UnionSettings).values(
            name="Sindicato dos Comerciários de Vale Sereno",
            cnpj=complete_cnpj("482107360001"),
            phone="1935550100",
            email="atendimento@example.org",
            whatsapp="19995550100",
            website_url="https://example.org/",
            instagram_url="https://example.org/instagram",
            facebook_url="https://example.org/facebook",
            termination_approval_url="https://example.org/homologacao",
            complaint_url="https://example.org/denuncia",
            postal_code="13990000",
            street="Rua do Comércio",
            number="450",
            district="Centro",
            city="Vale Sereno",
            state="SP",
        )
    )


async def seed_staff(demo: Demo) -> None:
    for account in read_demo_accounts()["staff"]:
        creation = StaffAccountCreation(name=STAFF_NAMES[account["role"]], **account)
        demo.staff[creation.role] = await create_staff_account(demo.session, creation)
