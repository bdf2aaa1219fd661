"""Converts every exception to the `{code, message, fields}` body."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from starlette.exceptions import HTTPException

from pannio.core.errors import (
    ApiError,
    ConflictError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    UnauthenticatedError,
    ValidationFailedError,
)
from pannio.core.schemas import ApiModel

logger = structlog.get_logger()

FIELD_CODES_BY_PYDANTIC_TYPE = {
    "missing": "required",
    "string_too_short": "too_short",
    "too_short": "too_short",
    "string_too_long": "too_long",
    "too_long": "too_long",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than": "too_large",
    "less_than_equal": "too_large",
}

CODES_BY_HTTP_STATUS = {
    401: UnauthenticatedError.code,
    404: NotFoundError.code,
    405: NotFoundError.code,
    413: PayloadTooLargeError.code,
}


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str]


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), fields=error.fields)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields = {}
        messages = []
        for issue in error.errors():
            location, *path = issue["loc"]
            field_name = ".".join(map(str, path)) or location
            fields[field_name] = FIELD_CODES_BY_PYDANTIC_TYPE.get(issue["type"], "invalid")
            messages.append(f"{field_name}: {issue['msg']}")
        return build_error_response(ValidationFailedError("; ".join(messages), fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_HTTP_STATUS.get(error.status_code, ValidationFailedError.code)
        body = ErrorResponse(code=code, message=error.detail, fields={})
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        logger.error("database_unavailable", error_type=type(error.orig).__name__)
        return build_error_response(ServiceUnavailableError("the database is unavailable"))

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_request: Request, error: IntegrityError) -> JSONResponse:
        # A row can be deleted after the request has read it. Any other violation is a bug.
        if not isinstance(error.orig, ForeignKeyViolation):
            raise error
        logger.warning("referenced_row_missing", constraint=error.orig.diag.constraint_name)
        return build_error_response(ConflictError("a referenced row was deleted concurrently"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(ApiError("unexpected server error"))
