import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Request
from fastapi.responses import FileResponse
from starlette.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from pannio.accounts.dependencies import CurrentUser, DetachedLogin
from pannio.accounts.models import Login
from pannio.core.dependencies import AppRuntime, CurrentTime, DatabaseSession
from pannio.core.errors import NotFoundError, ValidationFailedError
from pannio.core.rate_limits import RateLimit, enforce_rate_limit
from pannio.core.runtime import Runtime
from pannio.media.errors import translate_full_disk
from pannio.media.file_types import MAX_VIDEO_BYTES
from pannio.media.models import Media, MediaKind
from pannio.media.queries import get_owned_media
from pannio.media.schemas import MediaResponse
from pannio.media.service import complete_upload, create_pending_upload, store_media
from pannio.media.signing import SIGNED_URL_TTL, RequestMediaSigner

UPLOAD_RATE_LIMIT = RateLimit("upload", max_hits=120, window=timedelta(minutes=10))
MAX_CONCURRENT_CONVERSIONS = 2
MAX_UNIX_TIME_SECONDS = 10**11
DOWNLOAD_HEADERS = {
    "Cache-Control": f"private, max-age={SIGNED_URL_TTL.seconds}",
    "Content-Security-Policy": "sandbox",
    "X-Content-Type-Options": "nosniff",
}
BINARY_SCHEMA = {"type": "string", "format": "binary"}
FILE_SCHEMA = {**BINARY_SCHEMA, "maxLength": MAX_VIDEO_BYTES}
UPLOAD_SCHEMA = {"type": "object", "required": ["file"], "properties": {"file": FILE_SCHEMA}}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}

router = APIRouter(tags=["media"])
# A separate pool bounds the converter processes and leaves the request threads to other routes.
conversion_executor = ThreadPoolExecutor(MAX_CONCURRENT_CONVERSIONS, "media-conversion")


# An `UploadFile` parameter would make FastAPI read the body before it authenticates.
@router.post("/media", status_code=201, openapi_extra={"requestBody": UPLOAD_BODY})
async def upload_media(
    request: Request,
    login: DetachedLogin,
    runtime: AppRuntime,
    signer: RequestMediaSigner,
    now: CurrentTime,
) -> MediaResponse:
    """Store a photo (10 MiB), a video (60 s, 100 MiB) or a PDF (20 pages, 20 MiB)."""
    await runtime.database.run_transaction(
        enforce_rate_limit, UPLOAD_RATE_LIMIT, login.user_id, now
    )
    try:
        with translate_full_disk():
            async with request.form(max_files=1, max_fields=1) as form:
                file = form.get("file")
                if not isinstance(file, UploadFile):
                    raise ValidationFailedError("file is missing", fields={"file": "required"})
                return signer.sign_media(await save_upload(runtime, login, file))
    except ClientDisconnect as error:
        raise ValidationFailedError("client disconnected during the upload") from error


async def save_upload(runtime: Runtime, login: Login, file: UploadFile) -> Media:
    storage = runtime.providers.storage
    # Receiving the body can take minutes, so the request's time is out of date.
    now = runtime.providers.clock.get_current_time()
    media_id = await runtime.database.run_transaction(create_pending_upload, now)
    try:
        conversion = conversion_executor.submit(
            store_media, storage, media_id, login.user_id, file.file, file.filename or "", now
        )
        media = await asyncio.wrap_future(conversion)
        await runtime.database.run_transaction(complete_upload, login, media)
    except Exception:
        await run_in_threadpool(storage.delete_directory, str(media_id))
        raise
    return media


@router.get("/media/{media_id}")
def get_own_media(
    media_id: UUID, user: CurrentUser, session: DatabaseSession, signer: RequestMediaSigner
) -> MediaResponse:
    """Sign one of the caller's uploads again, for a draft that has outlived its URLs."""
    [media] = get_owned_media(session, [media_id], user.id, list(MediaKind))
    return signer.sign_media(media)


@router.get(
    "/media/{media_id}/{variant}",
    response_class=FileResponse,
    responses={200: {"content": {"*/*": {"schema": BINARY_SCHEMA}}}},
)
def download_media(
    media_id: UUID,
    variant: Annotated[str, Path(max_length=20)],
    expires: Annotated[int, Query(ge=0, le=MAX_UNIX_TIME_SECONDS)],
    signature: Annotated[str, Query(max_length=100)],
    runtime: AppRuntime,
    signer: RequestMediaSigner,
) -> FileResponse:
    """Serve a signed URL from a `MediaResponse`. Range requests are supported."""
    signer.verify_signature(media_id, variant, expires, signature)
    path = runtime.providers.storage.get_path(f"{media_id}/{variant}")
    if not path.is_file():
        raise NotFoundError(f"media_id={media_id} has no variant={variant}")
    return FileResponse(path, headers=DOWNLOAD_HEADERS)
