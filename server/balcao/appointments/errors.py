from balcao.core.errors import ApiError


class SlotTakenError(ApiError):
    """The slot has no free seat."""

    code = "slot_taken"
    status_code = 409


class SlotUnavailableError(ApiError):
    """The slot is blocked or deleted, or its professional is inactive."""

    code = "slot_unavailable"
    status_code = 409


class SlotTooSoonError(ApiError):
    """The slot starts before the earliest time that the caller can book."""

    code = "slot_too_soon"


class ProcedureNotOfferedError(ApiError):
    """The slot does not offer the procedure."""

    code = "procedure_not_offered"


class SlotTooShortError(ApiError):
    """The slot is shorter than the procedure's duration."""

    code = "slot_too_short"


class MemberNotActiveError(ApiError):
    """Only an active member can book."""

    code = "member_not_active"


class AppointmentLimitError(ApiError):
    """The patient already has two future appointments in this specialty."""

    code = "appointment_limit_reached"


class AppointmentOverlapError(ApiError):
    """The patient has another appointment at this time."""

    code = "appointment_overlap"


class CancellationTooLateError(ApiError):
    """The appointment starts in less than 24 hours."""

    code = "cancellation_too_late"


class AppointmentClosedError(ApiError):
    """The appointment's status does not allow this change."""

    code = "appointment_closed"


class AttendanceTooEarlyError(ApiError):
    """Attendance can be recorded from the appointment's day."""

    code = "attendance_too_early"


BOOKING_ERRORS = (
    SlotTakenError,
    SlotUnavailableError,
    SlotTooSoonError,
    ProcedureNotOfferedError,
    SlotTooShortError,
    MemberNotActiveError,
    AppointmentLimitError,
    AppointmentOverlapError,
)
