import struct
from io import BytesIO

import av
import pytest

from pannio.media import videos
from pannio.media.errors import FileTruncatedError
from pannio.media.file_types import MAX_VIDEO_BYTES
from tests.support.media import (
    build_video,
    download_image,
    get_upload_error_code,
    is_top_half_white,
    upload_video,
)


def open_stored_video(client, media):
    return av.open(BytesIO(client.get(media["url"]).content), "r")


@pytest.mark.parametrize(
    ("codec", "extension"), [("h264", "mp4"), ("hevc", "mov"), ("vp9", "webm")]
)
def test_video_is_measured(driver_client, codec, extension):
    media = upload_video(driver_client, duration_seconds=3, codec=codec, extension=extension)

    assert (media["kind"], media["durationSeconds"]) == ("video", 3)


def test_hevc_video_gets_codec_tag_that_ios_plays(driver_client):
    media = upload_video(driver_client, codec="hevc")

    assert (
        open_stored_video(driver_client, media).streams.video[0].codec_context.codec_tag == "hvc1"
    )


def test_video_loses_position(driver_client):
    media = upload_video(driver_client, extension="mov", metadata={"location": "+52.52+013.40/"})

    assert "location" not in open_stored_video(driver_client, media).metadata


def test_video_keeps_rotation(driver_client):
    media = upload_video(driver_client, rotation=-90)

    assert next(open_stored_video(driver_client, media).decode(video=0)).rotation == -90


@pytest.mark.parametrize(("rotation", "expected_size"), [(-90, (48, 64)), (180, (64, 48))])
def test_size_is_that_of_the_upright_video(driver_client, rotation, expected_size):
    media = upload_video(driver_client, rotation=rotation)

    assert (media["width"], media["height"]) == expected_size


def test_poster_of_rotated_video_is_upright(driver_client):
    media = upload_video(driver_client, rotation=-90)

    assert is_top_half_white(download_image(driver_client, media["thumbnailUrl"]))


def test_video_of_60_seconds_is_accepted(driver_client):
    assert upload_video(driver_client, duration_seconds=60)["durationSeconds"] == 60


def test_video_of_61_seconds_is_refused(driver_client):
    assert get_upload_error_code(driver_client, build_video(61)) == "video_too_long"


def test_video_above_size_limit_is_refused(driver_client):
    content = build_video().ljust(MAX_VIDEO_BYTES + 1, b"\0")

    assert get_upload_error_code(driver_client, content) == "video_too_large"


@pytest.mark.parametrize(
    ("codec", "extension"), [("h264", "mp4"), ("h264", "mov"), ("vp9", "webm")]
)
def test_truncated_video_is_refused(driver_client, codec, extension):
    content = build_video(40, codec, extension)

    assert (
        get_upload_error_code(driver_client, content[: len(content) * 3 // 4]) == "file_truncated"
    )


def test_video_with_singular_display_matrix_is_refused(driver_client):
    identity_matrix = struct.pack(">9i", 1 << 16, 0, 0, 0, 1 << 16, 0, 0, 0, 1 << 30)
    singular_matrix = bytes(4) + identity_matrix[4:]
    content = build_video().replace(identity_matrix, singular_matrix)

    assert get_upload_error_code(driver_client, content) == "file_truncated"


def test_codec_that_phones_cannot_play_is_refused(driver_client):
    content = build_video(codec="mpeg2video", extension="mov")

    assert get_upload_error_code(driver_client, content) == "file_unsupported"


def test_converter_opens_no_other_container(tmp_path):
    transport_stream = BytesIO(build_video(extension="ts"))

    with pytest.raises(FileTruncatedError, match="remuxing raised"):
        videos.convert_video(transport_stream, tmp_path)


def test_converter_does_not_follow_playlist(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    (tmp_path / "segment.mp4").write_bytes(build_video())
    playlist = BytesIO(b"ffconcat version 1.0\nfile segment.mp4\n")

    with pytest.raises(FileTruncatedError, match="remuxing raised"):
        videos.convert_video(playlist, tmp_path)
