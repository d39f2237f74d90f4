from balcao.core.errors import ApiError


class CpfTakenError(ApiError):
    """Another member has this CPF."""

    code = "cpf_taken"
    field = "cpf"
    status_code = 409


class RegistrationNumberTakenError(ApiError):
    """Another member has this registration number."""

    code = "registration_number_taken"
    field = "registrationNumber"
    status_code = 409


class EmployerNotFoundError(ApiError):
    """No employer has this employerId."""

    code = "employer_not_found"
    field = "employerId"


class MemberErasedError(ApiError):
    """The member's account was erased, so the record cannot change."""

    code = "member_erased"
    status_code = 409


class StatusUnchangedError(ApiError):
    """The member already has this status."""

    code = "status_unchanged"
    status_code = 409


class ExpiryOutOfRangeError(ApiError):
    """cardExpiry must be between the union's current day and ten years later."""

    code = "expiry_out_of_range"
    field = "cardExpiry"


class IdentityUnconfirmedError(ApiError):
    """Staff must confirm the person's identity with identityConfirmed."""

    code = "identity_unconfirmed"
