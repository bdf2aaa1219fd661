from io import BytesIO

from PIL import Image

from tests.support.client import read_json


def build_photo(colour="navy"):
    buffer = BytesIO()
    Image.new("RGB", (64, 48), colour).save(buffer, "JPEG")
    return buffer.getvalue()


def upload_file(client, content, file_name):
    return client.post("/media", files={"file": (file_name, content)})


def upload_photo(client, colour="navy"):
    return read_json(upload_file(client, build_photo(colour), "photo.jpg"))
