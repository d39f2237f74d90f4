from balcao.core.errors import ApiError


class SlipNotApplicableError(ApiError):
    """The fee is paid, cancelled or deducted from pay, so it takes no slip."""

    code = "slip_not_applicable"
    status_code = 409


class NothingToRemitError(ApiError):
    """No slip is waiting to be registered or written off."""

    code = "nothing_to_remit"
    status_code = 409
