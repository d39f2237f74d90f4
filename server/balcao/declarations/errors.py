from balcao.core.errors import ApiError


class DeclarationTypeUnavailableError(ApiError):
    """The declaration type does not exist or is inactive."""

    code = "declaration_type_unavailable"


class TooManyOpenDeclarationsError(ApiError):
    """The member has reached the limit of unfinished requests."""

    code = "too_many_open_declarations"


class DeclarationStatusChangedError(ApiError):
    """The request is not in the status that this operation starts from."""

    code = "declaration_status_changed"
    status_code = 409


class DeclarationTypeNameTakenError(ApiError):
    """Another declaration type has this name."""

    code = "declaration_type_name_taken"
    status_code = 409
