from pannio.core.errors import ConflictError


class ChatReadOnlyError(ConflictError):
    code = "chat_read_only"
