from pannio.core.errors import ConflictError, ValidationFailedError


class CertificatesMissingError(ValidationFailedError):
    code = "certificates_missing"


class ApplicationUnchangedError(ValidationFailedError):
    code = "application_unchanged"


class ApplicationPendingError(ConflictError):
    code = "application_pending"


class ApplicationNotAllowedError(ConflictError):
    code = "application_not_allowed"


class ApplicationAlreadyDecidedError(ConflictError):
    code = "application_already_decided"


class VerdictChangedError(ConflictError):
    code = "verdict_changed"


class CertificatesNotVerifiedError(ConflictError):
    code = "certificates_not_verified"


class WorkshopStatusChangedError(ConflictError):
    code = "workshop_status_changed"
