from balcao.core.errors import ApiError


class DependentNotFoundError(ApiError):
    """The member has no such dependent."""

    code = "dependent_not_found"
    status_code = 404


class DependentCpfRequiredError(ApiError):
    """cpf is required from the age of 12."""

    code = "dependent_cpf_required"
    field = "cpf"


class FamilyCpfRepeatedError(ApiError):
    """The member or another of their dependents has this cpf."""

    code = "family_cpf_repeated"
    status_code = 409
    field = "cpf"


class DependentLimitError(ApiError):
    """A member has at most 20 dependents."""

    code = "dependent_limit_reached"


SAVE_ERRORS = (DependentCpfRequiredError, FamilyCpfRepeatedError)
