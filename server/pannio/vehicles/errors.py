from pannio.core.errors import ConflictError


class VehicleLimitReachedError(ConflictError):
    code = "vehicle_limit_reached"


class DocumentLimitReachedError(ConflictError):
    code = "document_limit_reached"


class ServiceRecordLimitReachedError(ConflictError):
    code = "service_record_limit_reached"
