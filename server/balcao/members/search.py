import re
from datetime import timedelta

from sqlalchemy import ColumnElement, Select, or_, select

from balcao.brazil.text import normalize_search_text, remove_punctuation
from balcao.core.clock import get_union_today
from balcao.core.search import match_words
from balcao.members.models import Member
from balcao.members.schemas import CardState, MemberFilter

EXPIRY_NOTICE_PERIOD = timedelta(days=30)
CPF_LENGTH = 11
TRIGRAM_LENGTH = 3


def is_number_search(text: str) -> bool:
    return re.search("[0-9]", text) is not None


def list_number_spellings(typed_number: str) -> list[str]:
    """Return the stored numbers that `typed_number` can mean, since people omit leading zeros."""
    return [typed_number.upper(), typed_number.zfill(6)]


def match_registration_number(text: str) -> ColumnElement[bool]:
    return Member.registration_number.in_(list_number_spellings(text))


def match_number(text: str) -> ColumnElement[bool]:
    """Match a registration number, the start of a CPF, or a CPF without its leading zeros."""
    digits = remove_punctuation(text)
    return or_(
        match_registration_number(text),
        # A range uses the unique index under any collation, which LIKE does not.
        Member.cpf.between(digits.ljust(CPF_LENGTH, "0"), digits.ljust(CPF_LENGTH, "9")),
        Member.cpf == digits.zfill(CPF_LENGTH),
    )


def match_name(text: str) -> ColumnElement[bool]:
    """Match the words anywhere in the name, or the name's start if `text` has no trigram."""
    if len(text) >= TRIGRAM_LENGTH:
        return match_words(Member.search_name, text)
    prefix = normalize_search_text(text)
    index_range = Member.search_name.between(prefix, f"{prefix}zzz")
    return index_range & Member.search_name.startswith(prefix, autoescape=True)


def match_card_state(card_state: CardState) -> ColumnElement[bool]:
    today = get_union_today()
    if card_state is CardState.EXPIRED:
        return Member.card_expiry < today
    return Member.card_expiry.between(today, today + EXPIRY_NOTICE_PERIOD)


def build_member_conditions(member_filter: MemberFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if text := member_filter.q:
        conditions.append(match_number(text) if is_number_search(text) else match_name(text))
    if member_filter.status:
        conditions.append(Member.status == member_filter.status)
    if member_filter.card_state:
        conditions.append(match_card_state(member_filter.card_state))
    if member_filter.employer_id:
        conditions.append(Member.employer_id == member_filter.employer_id)
    return conditions


def select_members(member_filter: MemberFilter) -> Select[Member]:
    """Select the matching members by name, after the one whose registration number was typed."""
    statement = select(Member).where(*build_member_conditions(member_filter))
    if member_filter.q and is_number_search(member_filter.q):
        statement = statement.order_by(match_registration_number(member_filter.q).desc())
    return statement.order_by(Member.search_name, Member.id)
