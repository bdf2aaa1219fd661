from pannio.core.errors import ConflictError


class VehicleRequiredError(ConflictError):
    code = "vehicle_required"


class DeletionPendingError(ConflictError):
    code = "deletion_pending"


class WorkshopNotApprovedError(ConflictError):
    code = "workshop_not_approved"
