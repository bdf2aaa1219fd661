import math
from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer, OutputContainer
from av.stream import Stream
from PIL import Image

from pannio.media.conversion import (
    MAX_PIXEL_COUNT,
    THUMBNAIL_EDGE_PX,
    MediaProperties,
    check_pixel_count,
    save_thumbnail,
)
from pannio.media.errors import (
    FileTruncatedError,
    FileUnsupportedError,
    VideoTooLongError,
    translate_full_disk,
)
from pannio.media.variants import VIDEO_VARIANT

MAX_VIDEO_SECONDS = 60
# A camera that is told to stop at the limit records a few more frames.
DURATION_TOLERANCE_SECONDS = 0.5
VIDEO_CODECS = {"h264", "hevc", "mpeg4", "vp9", "av1"}
AUDIO_CODECS = {"aac", "mp3", "opus"}
# A playlist demuxer or a protocol could open files and hosts that an upload names.
INPUT_OPTIONS = {
    "format_whitelist": "mov,matroska",
    "protocol_whitelist": "none",
    "max_pixels": str(MAX_PIXEL_COUNT),
}


def convert_video(source: BinaryIO, output_directory: Path) -> MediaProperties:
    output_path = output_directory / VIDEO_VARIANT
    try:
        with (
            translate_full_disk(),
            av.open(source, "r", options=INPUT_OPTIONS) as container,
        ):
            check_video_stream(container)
            with av.open(output_path, "w", options={"movflags": "faststart"}) as output:
                duration_seconds = copy_packets(container, output)
        frame = decode_first_frame(output_path)
        poster = build_upright_poster(frame)
    except (av.FFmpegError, ValueError) as error:
        raise FileTruncatedError(f"video remuxing raised {type(error).__name__}") from error
    save_thumbnail(poster, output_directory)
    is_sideways = frame.rotation % 180 == 90
    width, height = (frame.height, frame.width) if is_sideways else (frame.width, frame.height)
    return MediaProperties(width, height, duration_seconds=duration_seconds)


def get_codec_name(stream: Stream) -> str | None:
    return stream.codec_context.codec.canonical_name if stream.codec_context else None


def check_video_stream(container: InputContainer) -> None:
    stream = next(iter(container.streams.video), None)
    if stream is None or get_codec_name(stream) not in VIDEO_CODECS:
        raise FileUnsupportedError(f"expected a video stream in one of {sorted(VIDEO_CODECS)}")
    check_pixel_count(stream.codec_context.width, stream.codec_context.height)


def add_output_streams(container: InputContainer, output: OutputContainer) -> dict[int, Stream]:
    """Map one video and one audio stream to `output`. Tags and data tracks can hold positions."""
    video_stream = container.streams.video[0]
    output_video_stream = output.add_stream_from_template(video_stream, opaque=True)
    if get_codec_name(video_stream) == "hevc":
        # iOS does not play FFmpeg's default tag, hev1.
        output_video_stream.codec_context.codec_tag = "hvc1"
    output_streams: dict[int, Stream] = {video_stream.index: output_video_stream}
    for stream in container.streams.audio:
        if get_codec_name(stream) in AUDIO_CODECS:
            return output_streams | {
                stream.index: output.add_stream_from_template(stream, opaque=True)
            }
    return output_streams


def copy_packets(container: InputContainer, output: OutputContainer) -> float:
    """Remux `container` and return the duration of its packets, since its header can be wrong."""
    output_streams = add_output_streams(container, output)
    start_seconds = (container.start_time or 0) / av.time_base
    duration_seconds = 0.0
    for packet in container.demux(list(output_streams)):
        if packet.is_corrupt:
            raise FileTruncatedError(f"corrupt packet at duration_seconds={duration_seconds:.1f}")
        if packet.pts is None:
            continue
        if not packet.is_discard:
            end_seconds = float((packet.pts + (packet.duration or 0)) * packet.time_base)
            duration_seconds = max(duration_seconds, end_seconds - start_seconds)
        if duration_seconds > MAX_VIDEO_SECONDS + DURATION_TOLERANCE_SECONDS:
            raise VideoTooLongError(f"duration exceeds max_seconds={MAX_VIDEO_SECONDS}")
        packet.stream = output_streams[packet.stream_index]
        output.mux(packet)
    declared_seconds = (container.duration or 0) / av.time_base
    if not duration_seconds or duration_seconds < declared_seconds - DURATION_TOLERANCE_SECONDS:
        raise FileTruncatedError(
            f"duration_seconds={duration_seconds:.1f}, expected {declared_seconds:.1f}"
        )
    return duration_seconds


def decode_first_frame(video_path: Path) -> av.VideoFrame:
    with av.open(video_path) as container:
        stream = container.streams.video[0]
        stream.codec_context.options = {"max_pixels": str(MAX_PIXEL_COUNT)}
        frame = next(container.decode(stream), None)
        if frame is None:
            raise FileTruncatedError("video has no decodable frame")
        return frame


def build_upright_poster(frame: av.VideoFrame) -> Image.Image:
    """Downscale during the conversion to RGB, which avoids several copies at full size."""
    scale = min(1, THUMBNAIL_EDGE_PX / max(frame.width, frame.height))
    poster: Image.Image = frame.to_image(
        width=math.ceil(frame.width * scale),
        height=math.ceil(frame.height * scale),
        interpolation="AREA",
    )
    return poster.rotate(frame.rotation, expand=True)
