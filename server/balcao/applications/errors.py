from balcao.core.errors import ApiError


class AlreadyMemberError(ApiError):
    """The CPF belongs to a member."""

    code = "already_member"
    status_code = 409


class ApplicationPendingError(ApiError):
    """The CPF already has a pending application."""

    code = "application_pending"
    status_code = 409


class AgreementOutdatedError(ApiError):
    """agreementVersion is not the current version."""

    code = "agreement_outdated"
    status_code = 409


class ApplicationDecidedError(ApiError):
    """The application was already approved or rejected."""

    code = "application_decided"
    status_code = 409


class EmployerAmbiguousError(ApiError):
    """Several employers have the application's employer name, so employerId is required."""

    code = "employer_ambiguous"
    field = "employerId"
