from io import BytesIO

import pytest
from pypdf import PdfReader

from balcao.declarations.templates import Subject, fill_template
from balcao.dependents.models import Dependent, Kinship
from dev.factories import build_member

MEMBER = build_member(cpf="52998224725", registration_number="048213", member_since=None)
SON = Dependent(name="Davi Lima", kinship=Kinship.CHILD)


@pytest.fixture
def generate_pages(clerk_client, started_url):
    async def generate_pages(text):
        await clerk_client.post(f"{started_url}/generate", json={"text": text})
        pdf = (await clerk_client.get(f"{started_url}/file")).content
        return [page.extract_text() for page in PdfReader(BytesIO(pdf)).pages]

    return generate_pages


@pytest.fixture
async def verification_code(clerk_client, started_url, generate_pages):
    await generate_pages("Consta no quadro social.")
    return (await clerk_client.get(started_url)).json()["verificationCode"]


def test_template_names_the_member():
    text = fill_template("{beneficiario}, matrícula {matricula}.", Subject(MEMBER, None, "SEC"))

    assert text == "Joana Pereira Lima (CPF 529.982.247-25), matrícula 048213."


def test_template_names_a_dependent_with_the_member():
    text = fill_template("Para {beneficiario}.", Subject(MEMBER, SON, "SEC"))

    assert (
        text == "Para Davi Lima, filho(a) e dependente de Joana Pereira Lima (CPF 529.982.247-25)."
    )


def test_template_keeps_placeholders_that_have_no_value():
    text = fill_template("Desde {socio_desde}, em {dia}.", Subject(MEMBER, None, "SEC"))

    assert text == "Desde {socio_desde}, em {dia}."


async def test_draft_fills_the_default_template(clerk_client, started_url):
    draft = (await clerk_client.get(f"{started_url}/draft")).json()

    assert draft["text"].startswith("Declaramos, para os devidos fins, que Joana Pereira Lima")


async def test_text_with_a_placeholder_is_refused(clerk_client, started_url):
    response = await clerk_client.post(f"{started_url}/generate", json={"text": "Em {dia}."})

    assert response.json()["fieldErrors"] == {"text": "unfilled_placeholder"}


async def test_markup_is_printed_as_text(generate_pages):
    [page] = await generate_pages('Casa & Obra <b>Ltda <img src="x"/>')

    assert 'Casa & Obra <b>Ltda <img src="x"/>' in page


async def test_letters_outside_the_font_lose_only_their_accent(generate_pages):
    [page] = await generate_pages("Conceic\u0327a\u0303o Nguyễn")

    assert "Conceição Nguyen" in page


async def test_every_page_of_a_long_text_has_the_verification_code(generate_pages):
    pages = await generate_pages("Uma linha de texto.\n" * 25)

    assert ["Código de verificação" in page for page in pages] == [True, True]


async def test_public_check_repeats_the_issued_text(client, verification_code):
    response = await client.post("/web/declaration-checks", json={"code": verification_code})

    assert response.json()["text"] == "Consta no quadro social."


async def test_public_check_accepts_a_code_typed_in_lowercase_with_spaces(
    client, verification_code
):
    typed_code = verification_code.lower().replace("-", " ")

    response = await client.post("/web/declaration-checks", json={"code": typed_code})

    assert response.status_code == 200


async def test_public_check_refuses_an_unknown_code(client, verification_code):
    response = await client.post("/web/declaration-checks", json={"code": "2222" * 5})

    assert response.status_code == 404
