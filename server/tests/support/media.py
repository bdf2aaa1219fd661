from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import av
from PIL import Image

from tests.support.client import read_json


def encode_image(image, image_format, **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_photo(colour="navy"):
    return encode_image(Image.new("RGB", (64, 48), colour), "JPEG")


def build_pdf(colour="white", page_count=1, **options):
    """Equal arguments give equal bytes. The narrow pages keep rendering fast."""
    page = Image.new("RGB", (10, 200), colour)
    return encode_image(
        page,
        "PDF",
        save_all=True,
        append_images=[page] * (page_count - 1),
        creationDate=None,
        modDate=None,
        **options,
    )


def build_two_tone_image():
    """Return a landscape image whose left half is white and whose right half is black."""
    image = Image.new("RGB", (64, 48), "black")
    image.paste("white", (0, 0, 32, 48))
    return image


def build_video(duration_seconds=2, codec="h264", extension="mp4", rotation=0, metadata=None):
    with TemporaryDirectory() as directory:
        path = Path(directory) / f"video.{extension}"
        options = {"movflags": "faststart"} if extension == "mp4" else {}
        with av.open(path, "w", options=options) as container:
            container.metadata.update(metadata or {})
            stream = container.add_stream(codec, rate=1, width=64, height=48)
            stream.set_display_rotation(rotation)
            for _ in range(duration_seconds):
                container.mux(stream.encode(av.VideoFrame.from_image(build_two_tone_image())))
            container.mux(stream.encode())
        return path.read_bytes()


def upload_file(client, content, file_name):
    return client.post("/media", files={"file": (file_name, content)})


def upload_photo(client, colour="navy"):
    return read_json(upload_file(client, build_photo(colour), "photo.jpg"))


def upload_pdf(client, colour="white", page_count=1):
    return read_json(upload_file(client, build_pdf(colour, page_count), "document.pdf"))


def upload_video(client, **options):
    return read_json(upload_file(client, build_video(**options), "video.mp4"))


def get_upload_error_code(client, content, file_name="upload"):
    return upload_file(client, content, file_name).json()["code"]


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).content))


def is_top_half_white(image):
    """Return whether `image` is `build_two_tone_image` after a clockwise quarter turn."""
    grey = image.convert("L")
    return grey.getpixel((grey.width - 4, 4)) > 200 and grey.getpixel((4, grey.height - 4)) < 50
