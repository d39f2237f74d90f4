from balcao.core.errors import ApiError


class CnpjTakenError(ApiError):
    """Another employer has this CNPJ."""

    code = "cnpj_taken"
    field = "cnpj"
    status_code = 409


class EmployerInUseError(ApiError):
    """Members or open fees refer to this employer."""

    code = "employer_in_use"
    status_code = 409
