from pannio.core.errors import ConflictError


class AlreadyMemberError(ConflictError):
    code = "already_member"


class TeamLimitReachedError(ConflictError):
    code = "team_limit_reached"


class MechanicAssignedError(ConflictError):
    code = "mechanic_assigned"
