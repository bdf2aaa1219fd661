"""A small file can take minutes and gigabytes to decode, so child processes with limits do it.

A process is reused, because starting one takes longer than converting an ordinary photo.
"""

import json
import resource
import sys
from contextlib import suppress
from pathlib import Path
from subprocess import DEVNULL, PIPE, Popen
from typing import Any

import structlog

from pannio.media import errors
from pannio.media.file_types import MEBIBYTE
from pannio.media.models import MediaKind

TIMEOUT_SECONDS = 30
MAX_MEMORY_BYTES = 1024 * MEBIBYTE
MAX_IDLE_MEMORY_BYTES = 160 * MEBIBYTE
IMPORT_DIRECTORY = Path(__file__).parents[2]

logger = structlog.get_logger()
# The callers' concurrency bounds its length.
idle_processes: list[Popen[str]] = []


def convert_file(kind: MediaKind, source_path: Path) -> dict[str, Any]:
    """Write the variants beside `source_path`, and return the fields of `MediaProperties`."""
    request = {
        "kind": kind,
        "source_path": str(source_path.absolute()),
        "timeout_seconds": TIMEOUT_SECONDS,
        "max_memory_bytes": MAX_MEMORY_BYTES,
    }
    process = acquire_process()
    print(json.dumps(request), file=process.stdin, flush=True)
    response = process.stdout and process.stdout.readline()
    if not response:
        process.communicate()
        logger.warning("converter_exited", kind=kind, exit_code=process.returncode)
        is_pdf = kind is MediaKind.PDF
        error_class = errors.PdfTooComplexError if is_pdf else errors.FileTruncatedError
        raise error_class(f"converter ended with exit_code={process.returncode}")
    release_process(process)
    result: dict[str, Any] = json.loads(response)
    if "error_class" in result:
        raise getattr(errors, result["error_class"])(result["message"])
    return result


def acquire_process() -> Popen[str]:
    """Return an idle process that is still running, or start one."""
    with suppress(IndexError):
        process = idle_processes.pop()
        if process.poll() is None:
            return process
    command = [sys.executable, "-m", "pannio.media.converter_process"]
    return Popen(command, stdin=PIPE, stdout=PIPE, stderr=DEVNULL, cwd=IMPORT_DIRECTORY, text=True)


def release_process(process: Popen[str]) -> None:
    """Keep `process` unless it retains memory that would count against the next file's limit."""
    if sys.platform == "linux" and read_data_segment_bytes(process.pid) > MAX_IDLE_MEMORY_BYTES:
        process.communicate()
    else:
        idle_processes.append(process)


def read_data_segment_bytes(process_id: int) -> int:
    page_count = Path(f"/proc/{process_id}/statm").read_text().split()[5]
    return int(page_count) * resource.getpagesize()
