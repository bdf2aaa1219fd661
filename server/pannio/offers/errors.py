from pannio.core.errors import ConflictError


class OfferNotOpenError(ConflictError):
    code = "offer_not_open"
