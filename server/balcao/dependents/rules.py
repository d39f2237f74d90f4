from datetime import date

CPF_REQUIRED_AGE = 12
MAX_DEPENDENTS = 20


def is_cpf_required(birth_date: date, today: date) -> bool:
    birthday = (birth_date.year + CPF_REQUIRED_AGE, birth_date.month, birth_date.day)
    return birthday <= (today.year, today.month, today.day)
