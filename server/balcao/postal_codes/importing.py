from contextlib import AbstractContextManager
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.bulk import Rows, match_any, unnest_rows
from balcao.imports.columns import Column
from balcao.imports.kinds import ImportContext, ImportKind
from balcao.imports.rows import RowOutcome
from balcao.postal_codes.edne import is_edne_archive, open_edne_table
from balcao.postal_codes.models import PostalCodeEntry
from balcao.spreadsheets.cells import parse_postal_code, parse_state
from balcao.spreadsheets.limits import MEGABYTE, Limits
from balcao.spreadsheets.reader import HeaderPredicate, Table, open_table
from balcao.staff.models import StaffRole

POSTAL_CODE_COLUMNS = (
    Column("code", "CEP", parse_postal_code, ("Código postal",), is_required=True),
    Column(
        "street",
        "Logradouro",
        synonyms=("Rua", "Endereço"),
        hint="Em branco nas cidades de CEP único.",
    ),
    Column("district", "Bairro"),
    Column("city", "Cidade", synonyms=("Município", "Localidade"), is_required=True),
    Column("state", "UF", parse_state, ("Estado",), is_required=True),
)
FIELD_NAMES = [column.name for column in POSTAL_CODE_COLUMNS]

SELECT_ENTRIES = select(*(getattr(PostalCodeEntry, name) for name in FIELD_NAMES))
EMPTY_ENTRY = dict.fromkeys(FIELD_NAMES)


async def import_postal_codes(context: ImportContext) -> None:
    async for rows in context.read_batches():
        codes = [row.values["code"] for row in rows]
        result = await context.session.execute(
            SELECT_ENTRIES.where(match_any(PostalCodeEntry.code, codes))
        )
        stored_entries = {entry[0]: dict(zip(FIELD_NAMES, entry, strict=True)) for entry in result}
        changed_entries = []
        for row in rows:
            stored = stored_entries.get(row.values["code"])
            entry = (stored or EMPTY_ENTRY) | row.values
            if entry != stored:
                row.mark(RowOutcome.UPDATED if stored else RowOutcome.CREATED)
                changed_entries.append(entry)
        if changed_entries and not context.is_preview:
            await upsert_entries(context.session, changed_entries)


async def upsert_entries(session: AsyncSession, entries: Rows) -> None:
    source = select(unnest_rows(PostalCodeEntry, entries))
    statement = insert(PostalCodeEntry).from_select(FIELD_NAMES, source)
    address = {name: statement.excluded[name] for name in FIELD_NAMES if name != "code"}
    await session.execute(statement.on_conflict_do_update(index_elements=["code"], set_=address))


def open_postal_code_table(
    path: Path, is_known_header: HeaderPredicate, limits: Limits
) -> AbstractContextManager[Table]:
    if is_edne_archive(path):
        return open_edne_table(path, limits)
    return open_table(path, is_known_header, limits)


POSTAL_CODE_IMPORT = ImportKind(
    name="postal-codes",
    title="CEPs",
    description="Carregue a tabela que preenche o endereço a partir do CEP.",
    roles=(StaffRole.FRONT_DESK,),
    columns=POSTAL_CODE_COLUMNS,
    run=import_postal_codes,
    summary_columns=("code", "street", "city"),
    unique_keys=[("code",)],
    notes=(
        "Envie o ZIP do e-DNE Básico, como foi baixado dos Correios, ou uma planilha.",
        "CEPs que já existem são atualizados. Nenhum CEP é apagado.",
        "A base do país inteiro leva alguns minutos.",
    ),
    limits=Limits(max_file_size=190 * MEGABYTE, max_row_count=2_500_000),
    extensions=(".zip", ".xlsx", ".csv", ".txt"),
    table_opener=open_postal_code_table,
)
