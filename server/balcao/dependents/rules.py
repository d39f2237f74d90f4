from datetime import date

from balcao.brazil.persons import has_reached_age

CPF_REQUIRED_AGE = 12
MAX_DEPENDENTS = 20


def is_cpf_required(birth_date: date, today: date) -> bool:
    return has_reached_age(birth_date, CPF_REQUIRED_AGE, today)
