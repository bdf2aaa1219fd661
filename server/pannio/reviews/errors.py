from pannio.core.errors import ConflictError


class AlreadyReviewedError(ConflictError):
    code = "already_reviewed"


class JobNotReviewableError(ConflictError):
    code = "job_not_reviewable"
