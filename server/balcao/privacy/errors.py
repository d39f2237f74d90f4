from balcao.core.errors import ApiError


class DeletionRequestClosedError(ApiError):
    """The deletion request was already completed, dismissed or withdrawn."""

    code = "deletion_request_closed"
    status_code = 409
