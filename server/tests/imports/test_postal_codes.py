import io
from zipfile import ZipFile

from sqlalchemy import select

from balcao.postal_codes.models import PostalCodeEntry
from tests.support.imports import list_outcomes

EDNE_FILES = {
    "Delimitado/LOG_LOCALIDADE.TXT": (
        "1@SP@Vale Sereno@@1@M@@V Sereno@3500001\r\n"
        "2@SP@Serra Mansa@13999000@0@M@@S Mansa@3500002\r\n"
        "3@SP@Água Fria@13999500@0@D@2@A Fria@\r\n"
    ),
    "Delimitado/LOG_BAIRRO.TXT": "10@SP@1@Centro@Centro\r\n",
    "Delimitado/LOG_LOGRADOURO_SP.TXT": (
        "100@SP@1@10@@das Acácias@@13990010@Rua@S@R das Acácias\r\n"
        "101@SP@1@10@@Calçadão@@13990020@Rua@N@Calçadão\r\n"
    ),
    "Delimitado/LOG_GRANDE_USUARIO.TXT": "7@SP@1@10@100@Fórum@Rua das Acácias, 5@13990900@Fórum",
}


def build_archive(files):
    output = io.BytesIO()
    with ZipFile(output, "w") as archive:
        for name, content in files.items():
            archive.writestr(name, content.encode("latin-1") if type(content) is str else content)
    return output.getvalue()


async def list_entries(session):
    entries = await session.scalars(select(PostalCodeEntry).order_by(PostalCodeEntry.code))
    return [(entry.code, entry.street, entry.district, entry.city) for entry in entries]


async def test_loads_the_correios_download(driver, session):
    download = build_archive({"eDNE_Basico_2701.zip": build_archive(EDNE_FILES)})

    await driver.commit("postal-codes", download)

    assert await list_entries(session) == [
        ("13990010", "Rua das Acácias", "Centro", "Vale Sereno"),
        ("13990020", "Calçadão", "Centro", "Vale Sereno"),
        ("13990900", "Rua das Acácias", "Centro", "Vale Sereno"),
        ("13999000", None, None, "Serra Mansa"),
        ("13999500", None, "Água Fria", "Serra Mansa"),
    ]


async def test_archive_with_a_truncated_line_is_refused(driver):
    archive = build_archive(EDNE_FILES | {"Delimitado/LOG_LOGRADOURO_SP.TXT": "100@SP@1"})

    uploaded = await driver.upload("postal-codes", archive)

    assert uploaded["job"]["errorCause"] == (
        "A linha 1 de Delimitado/LOG_LOGRADOURO_SP.TXT não segue o formato do e-DNE."
    )


async def test_spreadsheet_updates_a_code_and_keeps_what_it_omits(driver, session):
    await driver.commit("postal-codes", "CEP;Rua;Bairro;Cidade;UF\n1001000;Sé;Sé;São Paulo;sp")

    committed = await driver.commit(
        "postal-codes", "CEP;Rua;Cidade;UF\n01001-000;Praça da Sé;São Paulo;SP"
    )

    assert list_outcomes(committed) == ["updated"]
    assert await list_entries(session) == [("01001000", "Praça da Sé", "Sé", "São Paulo")]
