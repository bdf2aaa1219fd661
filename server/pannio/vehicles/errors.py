from pannio.core.errors import ConflictError


class VehicleLimitReachedError(ConflictError):
    code = "vehicle_limit_reached"
