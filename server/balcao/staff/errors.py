from balcao.core.errors import ApiError


class CrossSiteRequestError(ApiError):
    """Staff writes must come from the panel's own origin."""

    code = "cross_site_request"
    status_code = 403


class StaffEmailTakenError(ApiError):
    """Another staff account has this e-mail address."""

    code = "staff_email_taken"
    status_code = 409


class LastAdministratorError(ApiError):
    """The change would leave no active administrator."""

    code = "last_administrator"
    status_code = 409


class WrongStaffPasswordError(ApiError):
    """currentPassword is incorrect."""

    code = "wrong_staff_password"
