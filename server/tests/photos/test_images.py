from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from fixfolio.photos.errors import PhotoNotJpegError, PhotoTooLargeError
from fixfolio.photos.images import process_photo
from fixfolio.photos.schemas import PhotoSize
from tests.factories.photos import build_jpeg, decode_image, encode_image


def process_content(content, size=PhotoSize.FULL):
    return process_photo(BytesIO(content)).contents[size]


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    return exif


def test_orientation_6_is_rotated_clockwise():
    rotated_image = Image.new("L", (64, 32), "black")
    rotated_image.paste("white", (0, 0, 32, 32))

    image = decode_image(process_content(encode_image(rotated_image, exif=build_exif(6))))

    assert image.size == (32, 64)
    assert (image.getpixel((16, 8)), image.getpixel((16, 56))) == (255, 0)


@pytest.mark.parametrize("size", PhotoSize)
def test_metadata_is_stripped(size):
    content = build_jpeg(exif=build_exif(), xmp=b"<location/>", comment="Taken at home")

    image = decode_image(process_content(content, size))

    assert image.info.keys().isdisjoint({"exif", "xmp", "comment"})


def test_orientation_is_applied_despite_a_malformed_tag():
    exif = build_exif(6)
    exif[ExifTags.Base.Make] = "Camera"
    # Changes the id of the text tag Make (010F) to that of XResolution (011A), which is a number.
    content = build_jpeg(64, 32, exif=exif).replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02")

    assert decode_image(process_content(content)).size == (32, 64)


@pytest.mark.parametrize(
    ("dimensions", "expected"), [((2048, 1), (480, 1)), ((1, 2048), (1, 480)), ((64, 48), (64, 48))]
)
def test_thumbnail_edges_are_between_1_and_480_px(dimensions, expected):
    content = process_content(build_jpeg(*dimensions), PhotoSize.THUMBNAIL)

    assert decode_image(content).size == expected


def test_bytes_after_the_image_are_dropped():
    assert b"appended video" not in process_content(build_jpeg() + b"appended video")


def test_colour_profile_is_kept():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = decode_image(process_content(build_jpeg(icc_profile=profile)))

    assert image.info["icc_profile"] == profile


@pytest.mark.parametrize(
    "content",
    [b"", b"not an image", encode_image(Image.new("RGB", (8, 8)), "PNG"), build_jpeg()[:-30]],
    ids=["empty", "text", "png", "truncated"],
)
def test_file_that_is_not_a_complete_jpeg_is_refused(content):
    with pytest.raises(PhotoNotJpegError):
        process_content(content)


@pytest.mark.parametrize(("width", "height"), [(2049, 8), (8, 2049)])
def test_long_edge_over_the_limit_is_refused(width, height):
    with pytest.raises(PhotoTooLargeError, match="at most 2048 px, got 2049"):
        process_content(build_jpeg(width, height))
