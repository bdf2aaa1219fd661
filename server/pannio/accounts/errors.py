from pannio.core.errors import ConflictError, ServiceUnavailableError, UnauthenticatedError


class InvalidCredentialsError(UnauthenticatedError):
    code = "invalid_credentials"


class InvalidEmailCodeError(UnauthenticatedError):
    code = "invalid_email_code"


class AccountDetailsRequiredError(ConflictError):
    """The email code is correct and stays valid, but its address has no account yet."""

    code = "account_details_required"


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"
