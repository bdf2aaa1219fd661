"""The child process of `converter_pool`. It answers each JSON line on stdin with one on stdout.

It imports no database code, which would double its start-up time.
"""

import json
import resource
import signal
import sys
from dataclasses import asdict
from pathlib import Path
from typing import Any

from pannio.core.errors import ApiError
from pannio.media.errors import translate_full_disk
from pannio.media.pdfs import convert_pdf
from pannio.media.photos import convert_photo
from pannio.media.videos import convert_video

CONVERTERS_BY_KIND = {"photo": convert_photo, "video": convert_video, "pdf": convert_pdf}


def run_converter(
    kind: str, source_path: str, timeout_seconds: float, max_memory_bytes: int
) -> dict[str, Any]:
    # macOS does not support this limit.
    if sys.platform == "linux":
        _, hard_limit = resource.getrlimit(resource.RLIMIT_DATA)
        resource.setrlimit(resource.RLIMIT_DATA, (max_memory_bytes, hard_limit))
    # SIGALRM has no handler, so it terminates the process even inside a decoder's native code.
    signal.setitimer(signal.ITIMER_REAL, timeout_seconds)
    try:
        with translate_full_disk(), open(source_path, "rb") as source:
            return asdict(CONVERTERS_BY_KIND[kind](source, Path(source_path).parent))
    except ApiError as error:
        return {"error_class": type(error).__name__, "message": str(error)}
    finally:
        signal.setitimer(signal.ITIMER_REAL, 0)


def main() -> None:
    # A shutdown signals the whole process group. The API finishes its uploads, then closes stdin.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    for line in sys.stdin:
        print(json.dumps(run_converter(**json.loads(line))), flush=True)


if __name__ == "__main__":
    main()
