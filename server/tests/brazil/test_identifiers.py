import pytest

from balcao.brazil.identifiers import is_valid_cnpj, is_valid_cpf, is_valid_phone, normalize_phone


@pytest.mark.parametrize("cpf", ["52998224725", "01234567890"])
def test_cpf_with_correct_check_digits_is_valid(cpf):
    assert is_valid_cpf(cpf)


@pytest.mark.parametrize("cpf", ["52998224724", "52998224735", "11111111111", "5299822472", ""])
def test_other_cpf_is_invalid(cpf):
    assert not is_valid_cpf(cpf)


@pytest.mark.parametrize("cnpj", ["11222333000181", "12ABC34501DE35"])
def test_numeric_and_alphanumeric_cnpj_are_valid(cnpj):
    assert is_valid_cnpj(cnpj)


@pytest.mark.parametrize("cnpj", ["11222333000182", "12ABC34501DE36", "00000000000000"])
def test_other_cnpj_is_invalid(cnpj):
    assert not is_valid_cnpj(cnpj)


@pytest.mark.parametrize(
    ("phone", "expected"),
    [
        ("(19) 99123-4567", "19991234567"),
        ("+55 19 3555-0100", "1935550100"),
        ("019 99123 4567", "19991234567"),
        ("(55) 99123-4567", "55991234567"),
    ],
)
def test_phone_loses_its_mask_and_dialling_prefix(phone, expected):
    assert normalize_phone(phone) == expected


@pytest.mark.parametrize("phone", ["991234567", "19891234567", "1995550100"])
def test_phone_without_a_brazilian_format_is_invalid(phone):
    assert not is_valid_phone(phone)
