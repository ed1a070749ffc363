"""Re-encodes an uploaded image as a small, upright logo with no metadata."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from unsaid.core.errors import ApiError, ErrorCode

LOGO_MEDIA_TYPE = "image/webp"
LOGO_SIZE = (512, 512)
# A JPEG is decoded at a fraction of its size, so it can be as large as a phone camera's output.
MAX_JPEG_PIXELS = 65_000_000
MAX_DECODED_PIXELS = 13_000_000
# The short side of a much thinner image would scale to 0 pixels.
MAX_ASPECT_RATIO = 100

_INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF")


def encode_logo(file: BinaryIO) -> bytes:
    try:
        logo = _decode_thumbnail(file)
    except ApiError:
        raise
    except Image.DecompressionBombError as error:
        raise ApiError(
            ErrorCode.INVALID_IMAGE,
            f"file exceeds {MAX_DECODED_PIXELS} pixels, or {MAX_JPEG_PIXELS} for a JPEG.",
        ) from error
    except Exception as error:
        # Pillow has no common class for corrupt data: a bad EXIF block can raise IndexError.
        raise ApiError(
            ErrorCode.INVALID_IMAGE, f"file is not a valid image ({', '.join(_INPUT_FORMATS)})."
        ) from error

    output = BytesIO()
    # The WebP encoder writes EXIF, XMP and ICC data only if they are passed to it.
    logo.save(output, "WEBP", quality=90)
    return output.getvalue()


def _decode_thumbnail(file: BinaryIO) -> Image.Image:
    with Image.open(file, formats=_INPUT_FORMATS) as image:
        # Only the header is read up to `convert`, so a refusal allocates no pixels.
        _check_aspect_ratio(image)
        _check_pixel_count(image, MAX_JPEG_PIXELS)
        image.draft("RGB", LOGO_SIZE)
        _check_pixel_count(image, MAX_DECODED_PIXELS)
        thumbnail = image.convert("RGBA")
    thumbnail.thumbnail(LOGO_SIZE)
    return ImageOps.exif_transpose(thumbnail)


def _check_aspect_ratio(image: Image.Image) -> None:
    if max(image.size) > min(image.size) * MAX_ASPECT_RATIO:
        raise ApiError(
            ErrorCode.INVALID_IMAGE, f"The aspect ratio of file exceeds {MAX_ASPECT_RATIO}."
        )


def _check_pixel_count(image: Image.Image, max_pixels: int) -> None:
    if image.width * image.height > max_pixels:
        raise Image.DecompressionBombError
