from pannio.core.errors import NotFoundError


class UnknownPostcodeError(NotFoundError):
    code = "unknown_postcode"
