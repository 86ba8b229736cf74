from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from fixfolio.photos.errors import PhotoNotJpegError, PhotoTooLargeError
from fixfolio.photos.schemas import MAX_PHOTO_EDGE, PhotoSize

THUMBNAIL_EDGE = 480
JPEG_QUALITY = 85


@dataclass(frozen=True)
class ProcessedPhoto:
    width: int
    height: int
    contents: dict[PhotoSize, bytes]

    @property
    def byte_count(self) -> int:
        return sum(map(len, self.contents.values()))


def process_photo(file: BinaryIO) -> ProcessedPhoto:
    """Encode the JPEG in `file` again, upright and without metadata, in each `PhotoSize`."""
    image = _decode_jpeg(file)
    contents = {
        PhotoSize.FULL: _encode_jpeg(image),
        PhotoSize.THUMBNAIL: _encode_jpeg(_create_thumbnail(image)),
    }
    return ProcessedPhoto(image.width, image.height, contents)


def _decode_jpeg(file: BinaryIO) -> Image.Image:
    size_requirement = f"long edge must be at most {MAX_PHOTO_EDGE} px"
    try:
        image = Image.open(file, formats=["JPEG"])
        # Only the header has been read, so an oversized image is never decoded.
        if max(image.size) > MAX_PHOTO_EDGE:
            raise PhotoTooLargeError(f"{size_requirement}, got {max(image.size)}")
        _apply_orientation(image)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError(size_requirement) from error
    except (OSError, SyntaxError, ValueError, IndexError) as error:
        raise PhotoNotJpegError("file must be a complete JPEG image") from error
    return image


def _apply_orientation(image: Image.Image) -> None:
    # getexif caches the tags. Without the raw block, exif_transpose does not serialise them
    # again, which fails for the malformed tags that some cameras write.
    image.getexif()
    image.info.pop("exif", None)
    ImageOps.exif_transpose(image, in_place=True)


def _create_thumbnail(image: Image.Image) -> Image.Image:
    # Image.thumbnail rounds the short edge of a very narrow image to 0 px, which JPEG cannot store.
    scale = min(1, THUMBNAIL_EDGE / max(image.size))
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    return image.resize((width, height), reducing_gap=2)


def _encode_jpeg(image: Image.Image) -> bytes:
    # Pillow copies the comment unless it is overridden. Wide-gamut colours need the ICC profile.
    output = BytesIO()
    image.save(
        output, "JPEG", quality=JPEG_QUALITY, comment="", icc_profile=image.info.get("icc_profile")
    )
    return output.getvalue()
