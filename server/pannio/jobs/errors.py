from pannio.core.errors import ConflictError


class ActionNotAllowedError(ConflictError):
    code = "action_not_allowed"
