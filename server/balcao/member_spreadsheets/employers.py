from collections import defaultdict
from dataclasses import asdict, dataclass
from functools import lru_cache
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.brazil.text import normalize_search_text
from balcao.imports.rows import RowRejectedError
from balcao.members.models import Employer

normalize_employer_name = lru_cache(maxsize=4096)(normalize_search_text)


@dataclass
class EmployerEntry:
    id: UUID
    name: str
    cnpj: str | None


class EmployerIndex:
    """Finds the employer that a row names, and collects those that have to be created."""

    def __init__(self, entries: list[EmployerEntry]) -> None:
        self.entries_by_cnpj = {entry.cnpj: entry for entry in entries if entry.cnpj}
        self.entries_by_name: defaultdict[str, list[EmployerEntry]] = defaultdict(list)
        for entry in entries:
            self.entries_by_name[normalize_employer_name(entry.name)].append(entry)
        self.unsaved_entries: dict[UUID, EmployerEntry] = {}

    @classmethod
    async def load(cls, session: AsyncSession) -> "EmployerIndex":
        rows = await session.execute(select(Employer.id, Employer.name, Employer.cnpj))
        return cls([EmployerEntry(*row) for row in rows])

    def resolve_id(
        self, name: str | None, cnpj: str | None, current_id: UUID | None
    ) -> UUID | None:
        """Match by CNPJ, then by name. Without either, keep the member's `current_id`."""
        if cnpj in self.entries_by_cnpj:
            return self.entries_by_cnpj[cnpj].id
        if name is None:
            if cnpj:
                raise RowRejectedError("Empresa: informe o nome, pois o CNPJ não está cadastrado.")
            return current_id
        name_matches = self.entries_by_name[normalize_employer_name(name)]
        if cnpj or not name_matches:
            return self.add_entry(name, cnpj, name_matches).id
        if len(name_matches) == 1:
            return name_matches[0].id
        if any(entry.id == current_id for entry in name_matches):
            return current_id
        raise RowRejectedError(f"Empresa: há mais de uma “{name}”; informe o CNPJ.")

    def add_entry(
        self, name: str, cnpj: str | None, name_matches: list[EmployerEntry]
    ) -> EmployerEntry:
        """Give `cnpj` to an employer of the same name that has none, or else create an employer."""
        entry = next((entry for entry in name_matches if entry.cnpj is None), None)
        if entry is None:
            entry = EmployerEntry(uuid4(), name, None)
            name_matches.append(entry)
        if cnpj:
            entry.cnpj = cnpj
            self.entries_by_cnpj[cnpj] = entry
        self.unsaved_entries[entry.id] = entry
        return entry

    async def save_entries(self, session: AsyncSession) -> None:
        if self.unsaved_entries:
            statement = insert(Employer)
            await session.execute(
                statement.on_conflict_do_update(
                    index_elements=[Employer.id], set_={"cnpj": statement.excluded.cnpj}
                ),
                [asdict(entry) for entry in self.unsaved_entries.values()],
            )
            self.unsaved_entries.clear()
