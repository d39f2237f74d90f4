"""Fills a declaration type's text. Staff write the placeholders, so their names are Portuguese."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date

from balcao.brazil.identifiers import format_cpf
from balcao.dependents.models import Dependent, Kinship
from balcao.members.models import Member, MemberStatus

PLACEHOLDER_PATTERN = re.compile(r"\{([^{}]*)\}")

KINSHIP_LABELS = {
    Kinship.SPOUSE: "cônjuge",
    Kinship.CHILD: "filho(a)",
    Kinship.STEPCHILD: "enteado(a)",
    Kinship.PARENT: "genitor(a)",
    Kinship.OTHER: "familiar",
}
STATUS_LABELS = {
    MemberStatus.ACTIVE: "ativa",
    MemberStatus.SUSPENDED: "suspensa",
    MemberStatus.CANCELLED: "cancelada",
}


@dataclass(frozen=True)
class Subject:
    member: Member
    dependent: Dependent | None
    union_name: str


def format_date(value: date | None) -> str | None:
    return f"{value:%d/%m/%Y}" if value else None


def describe_person(person: Member | Dependent) -> str:
    return f"{person.name} (CPF {format_cpf(person.cpf)})" if person.cpf else person.name


def describe_beneficiary(subject: Subject) -> str:
    member_description = describe_person(subject.member)
    if subject.dependent is None:
        return member_description
    kinship = KINSHIP_LABELS[subject.dependent.kinship]
    return f"{describe_person(subject.dependent)}, {kinship} e dependente de {member_description},"


PLACEHOLDERS: dict[str, Callable[[Subject], str | None]] = {
    "beneficiario": describe_beneficiary,
    "socio": lambda subject: subject.member.name,
    "cpf": lambda subject: format_cpf(subject.member.cpf),
    "matricula": lambda subject: subject.member.registration_number,
    "situacao": lambda subject: STATUS_LABELS[subject.member.status],
    "socio_desde": lambda subject: format_date(subject.member.member_since),
    "validade": lambda subject: format_date(subject.member.card_expiry),
    "empresa": lambda subject: subject.member.employer.name if subject.member.employer else None,
    "cargo": lambda subject: subject.member.job_title,
    "sindicato": lambda subject: subject.union_name,
}


def find_placeholders(text: str) -> list[str]:
    return PLACEHOLDER_PATTERN.findall(text)


def fill_template(template: str, subject: Subject) -> str:
    """Replace each placeholder that has a value. The clerk completes the rest by hand."""

    def replace_placeholder(match: re.Match[str]) -> str:
        get_value = PLACEHOLDERS.get(match[1])
        return (get_value(subject) if get_value else None) or match[0]

    # A dependent's description ends in a comma, which the template's own punctuation replaces.
    return re.sub(r",([,.;])", r"\1", PLACEHOLDER_PATTERN.sub(replace_placeholder, template))
