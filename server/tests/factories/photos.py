from io import BytesIO
from uuid import uuid4

from PIL import Image


def encode_image(image, image_format="JPEG", **save_options):
    output = BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def build_jpeg(width=64, height=48, **save_options):
    return encode_image(Image.new("RGB", (width, height), "teal"), **save_options)


async def post_photo(client, photo_id, content=None):
    file = ("photo.jpg", build_jpeg() if content is None else content, "image/jpeg")
    return await client.post("/photos", data={"id": str(photo_id)}, files={"file": file})


async def upload_photo(client, content=None):
    """Upload a photo under a new id, and return the id."""
    photo_id = str(uuid4())
    response = await post_photo(client, photo_id, content)
    response.raise_for_status()
    return photo_id
