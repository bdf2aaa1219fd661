from typing import ClassVar


class ApiError(Exception):
    """An expected failure. The app translates `code` and each value of `fields`.

    The message is for developers and never contains a position, a token or a user's text.
    """

    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"

    def __init__(
        self,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.fields = fields or {}
        self.headers = headers


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    """The caller's role may not use the route. A row that the caller may not see is a 404."""

    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    """The request is valid, but the current state does not allow it."""

    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class ValidationFailedError(ApiError):
    status_code = 422
    code = "validation_failed"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


def collect_error_codes(error_class: type[ApiError] = ApiError) -> set[str]:
    """Return the codes of `error_class` and of all its imported subclasses."""
    return {error_class.code}.union(*map(collect_error_codes, error_class.__subclasses__()))
