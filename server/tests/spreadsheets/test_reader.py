import io
import random
import zipfile
from contextlib import suppress
from datetime import date

import openpyxl
import pytest
import xlsxwriter

from balcao.spreadsheets.errors import SpreadsheetError
from balcao.spreadsheets.limits import MEGABYTE, Limits
from balcao.spreadsheets.reader import open_table
from balcao.spreadsheets.writer import write_xlsx

CLEAN_CSV = "Nome;CPF\nJoão Conceição;01234567890\n"


@pytest.fixture
def read_file(tmp_path):
    def read_content(content, **limits):
        path = tmp_path / "upload"
        path.write_bytes(content)
        with open_table(path, {"Nome", "CPF"}.__contains__, Limits(**limits)) as table:
            return table, list(table.read_rows())

    return read_content


def build_workbook(**sheets):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for name, rows in sheets.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_decodes_the_encodings_that_excel_saves(read_file, encoding):
    table, rows = read_file(CLEAN_CSV.encode(encoding))

    assert table.header.cells == ["Nome", "CPF"]
    assert rows == [(2, ["João Conceição", "01234567890"])]


def test_short_utf8_file_is_not_read_as_cp1252(read_file):
    content = "Nome;CPF\nJOSÉ –;47638914738;;;;01/02/1990\nÉRICA;01747325829;;;;01/02/1990\n"

    _, rows = read_file(f"{content}Müller João;34326249706;;;;01/02/1990\n".encode())

    assert rows[1].cells[0] == "ÉRICA"


@pytest.mark.parametrize(
    "text",
    [
        "Nome,CPF\r\nJoão Conceição,01234567890",
        "Nome\tCPF\rJoão Conceição\t01234567890\r",
        '"Nome"; "CPF"\n"João\nConceição"; "01234567890"\n;\n',
        'Nome;CPF\n Joa\u0303o\u00a0Conceição\x00 ;="01234567890"\n',
    ],
)
def test_csv_dialects_give_the_same_row(read_file, text):
    _, rows = read_file(text.encode())

    assert rows == [(2, ["João Conceição", "01234567890"])]


def test_rows_keep_their_numbers_below_a_title_and_blank_rows(read_file):
    _, rows = read_file(b"Socios, ativos, em, 2026\n\nNome;CPF\n\nAna;1\nNome;CPF\nBia\n")

    assert rows == [(5, ["Ana", "1"]), (7, ["Bia", ""])]


def test_typed_cells_become_brazilian_text(read_file):
    header = ["Nome", "CPF", "Data", "Valor"]
    content = build_workbook(Dados=[header, ["Ana", 1234567890, date(1990, 3, 5), 0.1 + 0.2]])

    _, rows = read_file(content)

    assert rows == [(2, ["Ana", "1234567890", "05/03/1990", "0,3"])]


def build_excel_workbook(write_rows, **options):
    """Like Excel and unlike openpyxl, XlsxWriter stores text in the string table."""
    output = io.BytesIO()
    with xlsxwriter.Workbook(output, options) as workbook:
        worksheet = workbook.add_worksheet()
        worksheet.write_row(0, 0, ["Nome", "CPF", "Outro"])
        write_rows(workbook, worksheet)
    return output.getvalue()


def replace_in_worksheet(content, old, new):
    output = io.BytesIO()
    with zipfile.ZipFile(io.BytesIO(content)) as source, zipfile.ZipFile(output, "w") as target:
        for name in source.namelist():
            part = source.read(name)
            target.writestr(name, part.replace(old, new) if "worksheets" in name else part)
    return output.getvalue()


def test_omitted_rows_and_cells_keep_their_positions(read_file):
    content = build_excel_workbook(lambda _, worksheet: worksheet.write("C5", "Ana"))

    _, rows = read_file(content)

    assert rows == [(5, ["", "", "Ana"])]


def test_cells_without_references_are_read_in_order(read_file):
    content = build_workbook(Dados=[["Nome", "CPF"], ["Ana", "1"]])
    for reference in (b"2", b"A2", b"B2"):
        content = replace_in_worksheet(content, b' r="%b"' % reference, b"")

    _, rows = read_file(content)

    assert rows == [(2, ["Ana", "1"])]


@pytest.mark.parametrize("constant_memory", [False, True], ids=["shared", "inline"])
def test_partly_bold_text_and_escaped_line_breaks_are_read_as_text(read_file, constant_memory):
    def write_rows(workbook, worksheet):
        worksheet.write_rich_string("A2", "Ana ", workbook.add_format({"bold": True}), "Lima")
        worksheet.write("C2", "Rua A\r\n12")

    _, rows = read_file(build_excel_workbook(write_rows, constant_memory=constant_memory))

    assert rows == [(2, ["Ana Lima", "", "Rua A 12"])]


def test_formula_is_read_as_its_stored_result(read_file):
    def write_rows(_, worksheet):
        for column_index, result in enumerate(["Ana", 12.5, "#N/A"]):
            worksheet.write_formula(1, column_index, "=Z1", value=result)

    _, rows = read_file(build_excel_workbook(write_rows))

    assert rows == [(2, ["Ana", "12,5", "#N/A"])]


@pytest.mark.parametrize("date_1904", [False, True])
@pytest.mark.parametrize("number_format", [14, "dd/mm/yyyy"])
def test_date_is_read_in_either_date_system(read_file, date_1904, number_format):
    def write_rows(workbook, worksheet):
        worksheet.write("A2", date(1990, 3, 5), workbook.add_format({"num_format": number_format}))

    _, rows = read_file(build_excel_workbook(write_rows, date_1904=date_1904))

    assert rows == [(2, ["05/03/1990", "", ""])]


def test_hidden_sheet_is_not_read(read_file):
    content = build_workbook(Antigos=[["Nome", "CPF"], ["Bia"]], Ativos=[["Nome"], ["Ana"]])
    workbook = openpyxl.load_workbook(io.BytesIO(content))
    workbook["Antigos"].sheet_state = "hidden"
    workbook.save(output := io.BytesIO())

    _, rows = read_file(output.getvalue())

    assert rows == [(2, ["Ana"])]


def test_refuses_a_worksheet_that_declares_entities(read_file):
    content = build_workbook(Dados=[["Nome", "CPF"], ["Ana", "1"]])
    doctype = b'<!DOCTYPE worksheet [<!ENTITY name "Ana">]>'

    with pytest.raises(SpreadsheetError):
        read_file(replace_in_worksheet(content, b"<worksheet ", doctype + b"<worksheet "))


def test_reads_the_first_sheet_with_known_headers_and_names_the_others(read_file):
    content = build_workbook(
        Capa=[["Relatório", "anual", "completo"]],
        Ativos=[["Nome", "CPF"], ["Ana", "1"]],
        Inativos=[["Nome", "CPF"], ["Bia", "2"]],
    )

    table, rows = read_file(content)

    assert rows == [(2, ["Ana", "1"])]
    assert table.skipped_sheet_names == ["Inativos"]


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"", "está vazio"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "planilha antiga"),
        (b"%PDF-1.7", "é um PDF"),
        (b"PK\x03\x04 truncated", "danificado"),
        (b"Ana;01234567890\nBia;52998224725\n", "nomes das colunas"),
        (b'Nome;CPF\nAna;1\n"Bia;2\nCris;3\n', "A linha 3 tem aspas"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(read_file, content, cause):
    with pytest.raises(SpreadsheetError, match=cause):
        read_file(content)


def test_refuses_a_file_past_the_size_limit(read_file):
    with pytest.raises(SpreadsheetError, match="limite de 1 MB"):
        read_file(b"x" * (MEGABYTE + 1), max_file_size=MEGABYTE)


@pytest.mark.parametrize(
    "content", [b"Nome;CPF\n" * 4, build_workbook(Dados=[["Nome", "CPF"]] * 4)], ids=["csv", "xlsx"]
)
def test_refuses_a_file_past_the_row_limit(read_file, content):
    with pytest.raises(SpreadsheetError, match="limite de 2 linhas"):
        read_file(content, max_row_count=2)


def test_refuses_a_zip_bomb(read_file):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", b" " * (8 * MEGABYTE))

    with pytest.raises(SpreadsheetError, match="depois de descompactado"):
        read_file(output.getvalue())


@pytest.mark.parametrize(
    "original", [CLEAN_CSV.encode(), build_workbook(Dados=[["Nome", "CPF"]])], ids=["csv", "xlsx"]
)
def test_corrupted_file_is_either_read_or_refused(read_file, original):
    generator = random.Random(1)
    read_count = 0
    for _ in range(100):
        content = bytearray(original)
        content[generator.randrange(len(content))] = generator.randrange(256)
        with suppress(SpreadsheetError):
            read_file(content)
            read_count += 1

    assert read_count > 0


@pytest.mark.parametrize("text", ["=1+1", "{=1+1}", "+55", "007", "https://example.com"])
def test_written_text_stays_text(text):
    workbook = openpyxl.load_workbook(io.BytesIO(write_xlsx("Dados", ["Nome"], [[text]])))

    cell = workbook.active["A2"]
    assert (cell.value, cell.data_type, cell.hyperlink) == (text, "s", None)


def test_written_rich_text_markup_stays_text(read_file):
    _, rows = read_file(write_xlsx("Dados", ["Nome", "CPF"], [["<r><f>1</r>", "1"]]))

    assert rows == [(2, ["<r><f>1</r>", "1"])]
