from balcao.core.errors import ApiError


class FeeAmountMissingError(ApiError):
    """The treasury settings have no standardFeeAmount."""

    code = "fee_amount_missing"


class BankAccountMissingError(ApiError):
    """The treasury settings have no bankAccount."""

    code = "bank_account_missing"


class UnionDetailsMissingError(ApiError):
    """The union settings lack the CNPJ or the city, which slips and Pix payloads carry."""

    code = "union_details_missing"
