from pannio.core.errors import ConflictError


class DisputeAlreadyResolvedError(ConflictError):
    code = "dispute_already_resolved"


class StatementAlreadySentError(ConflictError):
    code = "statement_already_sent"
