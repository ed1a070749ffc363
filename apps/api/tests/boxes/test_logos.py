import struct
import zlib
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.submitter import Submitter, get_error
from unsaid.boxes.logo_encoding import encode_logo
from unsaid.core.errors import ApiError


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


PNG = encode_image(Image.linear_gradient("L"))


def convert_logo(content):
    return Image.open(BytesIO(encode_logo(BytesIO(content))))


def build_png_declaring_size(side_length):
    header = b"IHDR" + struct.pack(">II", side_length, side_length) + PNG[24:29]
    return PNG[:12] + header + struct.pack(">I", zlib.crc32(header)) + PNG[33:]


@pytest.fixture
def upload_logo(client, headers, box):
    path = f"/boxes/{box['id']}/logo"
    return lambda content: client.put(path, files={"file": content}, headers=headers)


def test_a_phone_photo_becomes_small_and_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo = encode_image(Image.new("RGB", (5712, 4284)), "JPEG", exif=exif)

    assert convert_logo(photo).size == (384, 512)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF"])
def test_metadata_is_removed(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Maya"
    metadata = {"exif": exif, "xmp": b"Maya", "icc_profile": b"Maya", "comment": b"Maya"}
    content = encode_image(Image.new("RGB", (64, 64)), image_format, **metadata)

    assert b"Maya" in content
    assert b"Maya" not in encode_logo(BytesIO(content))


def test_transparency_is_kept():
    logo = convert_logo(encode_image(Image.new("P", (64, 64)), transparency=0))

    assert logo.getchannel("A").getextrema() == (0, 0)


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("P", "GIF"), ("1", "PNG"), ("LA", "PNG")]
)
def test_other_color_modes_are_accepted(mode, image_format):
    assert convert_logo(encode_image(Image.new(mode, (1024, 64)), image_format)).size == (512, 32)


def test_an_image_too_thin_to_scale_is_refused():
    with pytest.raises(ApiError, match="aspect ratio"):
        convert_logo(encode_image(Image.new("RGB", (2048, 2))))


@pytest.mark.parametrize("side_length", [4000, 9000, 60_000])
def test_a_decompression_bomb_is_refused_from_its_header(side_length):
    with pytest.raises(ApiError, match="pixels"):
        convert_logo(build_png_declaring_size(side_length))


@pytest.mark.parametrize(
    "content", [b"", b"<svg onload='alert(1)'/>", PNG[:100]], ids=["empty", "svg", "truncated"]
)
def test_a_non_image_is_refused(upload_logo, content):
    assert get_error(upload_logo(content)) == (422, "invalid_image")


@pytest.mark.parametrize(("mebibytes", "expected"), [(10, 200), (11, 413)])
def test_the_file_size_limit_is_ten_mebibytes(upload_logo, mebibytes, expected):
    assert upload_logo(PNG.ljust(mebibytes * 1024 * 1024)).status_code == expected


def test_submitters_load_the_logo_from_our_server(client, box, upload_logo):
    upload_logo(PNG)

    logo_url = Submitter(client, box["slug"]).open_box().json()["logoUrl"]
    response = client.get(logo_url)

    assert logo_url.startswith("https://unsaid.example/")
    assert response.headers["Content-Type"] == "image/webp"
    assert Image.open(BytesIO(response.content)).format == "WEBP"


def test_a_new_upload_gets_a_new_url(upload_logo):
    assert upload_logo(PNG).json()["logoUrl"] != upload_logo(PNG).json()["logoUrl"]


def test_a_deleted_logo_is_no_longer_served(client, headers, box, get_box, upload_logo):
    logo_url = upload_logo(PNG).json()["logoUrl"]

    client.delete(f"/boxes/{box['id']}/logo", headers=headers)

    assert get_box(box["id"])["logoUrl"] is None
    assert client.get(logo_url).status_code == 404
