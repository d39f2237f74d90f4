"""Decides what each row of a member spreadsheet changes."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from balcao.brazil.address import Address
from balcao.imports.rows import ImportRow, RowOutcome, RowRejectedError
from balcao.member_spreadsheets.columns import MEMBER_COLUMNS
from balcao.member_spreadsheets.employers import EmployerIndex
from balcao.members.defaults import get_default_card_expiry
from balcao.members.models import MemberStatus, PaymentMethod

MemberValues = dict[str, Any]
StoredMember = Mapping[Any, Any]

EMPLOYER_COLUMNS = ("employer_name", "employer_cnpj")
FIELD_LABELS = {
    column.name: column.label for column in MEMBER_COLUMNS if column.name not in EMPLOYER_COLUMNS
} | {"employer_id": "Empresa"}
# A member with a password maintains the contact data, and has the number on a saved card.
APP_MEMBER_FIELDS = {"email", "phone", "registration_number", *Address.model_fields}


def build_default_values() -> MemberValues:
    return dict.fromkeys(FIELD_LABELS) | {
        "card_expiry": get_default_card_expiry(),
        "status": MemberStatus.ACTIVE,
        "payment_method": PaymentMethod.SLIP,
    }


@dataclass
class MemberPlan:
    """The writes for one batch of rows."""

    employers: EmployerIndex
    stored_members_by_cpf: Mapping[str, StoredMember]
    taken_numbers: set[str]
    """Stored registration numbers that the batch mentions, without leading zeros."""
    defaults: MemberValues = field(default_factory=build_default_values)
    creations: list[MemberValues] = field(default_factory=list)
    updates: list[MemberValues] = field(default_factory=list)
    changed_email_ids: list[UUID] = field(default_factory=list)

    def add_row(self, row: ImportRow) -> None:
        stored = self.stored_members_by_cpf.get(row.values["cpf"])
        values = {name: value for name, value in row.values.items() if name in FIELD_LABELS}
        try:
            if stored is None:
                self.add_creation(row, values)
            elif stored["erased_at"]:
                row.mark(RowOutcome.UNCHANGED, "A conta foi excluída a pedido do sócio.")
            else:
                self.add_update(row, values, stored)
        except RowRejectedError as error:
            row.reject(str(error))

    def add_creation(self, row: ImportRow, values: MemberValues) -> None:
        if "name" not in values:
            raise RowRejectedError("Nome: está em branco, e este CPF ainda não é de um sócio.")
        self.check_registration_number(values)
        values["employer_id"] = self.resolve_employer_id(row, current_id=None)
        self.creations.append({**self.defaults, **values, "id": uuid4()})
        row.mark(RowOutcome.CREATED)

    def add_update(self, row: ImportRow, values: MemberValues, stored: StoredMember) -> None:
        differences = {
            name: value for name, value in values.items() if is_different(name, value, stored)
        }
        changes = {
            name: value for name, value in differences.items() if can_update(name, value, stored)
        }
        self.check_registration_number(changes)
        employer_id = self.resolve_employer_id(row, stored["employer_id"])
        if employer_id != stored["employer_id"]:
            changes["employer_id"] = employer_id
        if changes:
            self.updates.append({name: stored[name] for name in ("id", *FIELD_LABELS)} | changes)
        if "email" in changes:
            self.changed_email_ids.append(stored["id"])
        kept_names = [name for name in differences if name not in changes]
        row.mark(
            RowOutcome.UPDATED if changes else RowOutcome.UNCHANGED,
            describe_update(list(changes), kept_names),
        )

    def resolve_employer_id(self, row: ImportRow, current_id: UUID | None) -> UUID | None:
        name, cnpj = map(row.values.get, EMPLOYER_COLUMNS)
        return self.employers.resolve_id(name, cnpj, current_id)

    def check_registration_number(self, values: MemberValues) -> None:
        number = values.get("registration_number")
        if number and number.lstrip("0") in self.taken_numbers:
            raise RowRejectedError(f"Matrícula: “{number}” já é de outro sócio.")


def is_different(name: str, value: Any, stored: StoredMember) -> bool:
    if name == "registration_number":
        # A numeric cell drops the leading zeros.
        return bool(value.lstrip("0") != stored[name].lstrip("0"))
    return bool(value != stored[name])


def can_update(name: str, value: Any, stored: StoredMember) -> bool:
    """Refuse the changes with which an old file would undo newer work."""
    if name == "status":
        return False
    if name == "card_expiry":
        return bool(value > stored[name])
    if name == "birth_date":
        return not stored["has_password"] or stored[name] is None
    return not (stored["has_password"] and name in APP_MEMBER_FIELDS)


def describe_update(changed_names: list[str], kept_names: list[str]) -> str:
    return " ".join(
        f"{prefix}: {', '.join(FIELD_LABELS[name] for name in names)}."
        for prefix, names in (("Muda", changed_names), ("Fica como no cadastro", kept_names))
        if names
    )
