from balcao.core.errors import ApiError


class ImportStepError(ApiError):
    """The import's current step does not allow this operation."""

    code = "import_step_conflict"
    status_code = 409


class ImportExpiredError(ApiError):
    """The import's file has expired and was deleted."""

    code = "import_expired"
    status_code = 410
