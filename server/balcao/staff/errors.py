from balcao.core.errors import ApiError


class CrossSiteRequestError(ApiError):
    """Staff writes must come from the panel's own origin."""

    code = "cross_site_request"
    status_code = 403


class StaffEmailTakenError(ApiError):
    """Another staff account has this e-mail address."""

    code = "staff_email_taken"
    status_code = 409
