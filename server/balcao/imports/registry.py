"""Every kind of import, in the order in which the panel offers them."""

from balcao.core.errors import NotFoundError
from balcao.dependents.importing import DEPENDENT_IMPORT
from balcao.fees.importing import FEE_HISTORY_IMPORT
from balcao.imports.kinds import ImportKind
from balcao.member_spreadsheets.importing import MEMBER_IMPORT
from balcao.payments.importing import PAYROLL_IMPORT, PIX_IMPORT
from balcao.postal_codes.importing import POSTAL_CODE_IMPORT
from balcao.slips.importing import DIGITAL_LINE_IMPORT

IMPORT_KINDS = [
    MEMBER_IMPORT,
    DEPENDENT_IMPORT,
    POSTAL_CODE_IMPORT,
    FEE_HISTORY_IMPORT,
    PAYROLL_IMPORT,
    PIX_IMPORT,
    DIGITAL_LINE_IMPORT,
]


def get_import_kind(name: str) -> ImportKind:
    for kind in IMPORT_KINDS:
        if kind.name == name:
            return kind
    raise NotFoundError("No import kind has this name.")
