from balcao.banking.accounts import Party
from balcao.core.bulk import AnyRow
from balcao.members.models import Member
from balcao.union.models import UnionSettings

PAYER_COLUMNS = (
    Member.name,
    Member.cpf,
    Member.street,
    Member.number,
    Member.complement,
    Member.district,
    Member.postal_code,
    Member.city,
    Member.state,
)


def build_party(source: Member | UnionSettings | AnyRow, tax_id: str | None) -> Party:
    """Describe the union or a member, which can be a row with `PAYER_COLUMNS`."""
    return Party(
        name=source.name,
        tax_id=tax_id or "",
        street_address=", ".join(filter(None, (source.street, source.number, source.complement))),
        district=source.district or "",
        postal_code=source.postal_code or "",
        city=source.city or "",
        state=source.state or "",
    )
