"""Builds the box and channel rows of a sample box."""

from collections import Counter
from datetime import datetime, timedelta
from io import BytesIO
from random import Random
from uuid import UUID, uuid4

from PIL import Image, ImageDraw

from dev.seed.samples import SampleBox
from unsaid.boxes.channels import build_default_channels
from unsaid.boxes.logo_encoding import encode_logo
from unsaid.boxes.models import Box, ShareChannel
from unsaid.boxes.passwords import hash_password
from unsaid.core.encryption import Keyring

LOGO_SIZE = 256
# The relative number of submissions through each default channel.
CHANNEL_WEIGHTS = (9, 5, 4, 2)


async def build_box(keyring: Keyring, owner_id: UUID, sample: SampleBox, now: datetime) -> Box:
    box_id = uuid4()
    created_at = now - timedelta(days=sample.age_days)
    box = Box(
        id=box_id,
        owner_id=owner_id,
        wrapped_key=keyring.generate_box_key(box_id),
        created_at=created_at,
        updated_at=created_at,
        **sample.model_dump(include=set(Box.__table__.columns.keys())),
    )
    if sample.password:
        box.password_hash = await hash_password(sample.password)
    if sample.expired:
        box.expires_at = now - timedelta(days=sample.closed_days_ago)
    if sample.logo_letter:
        box.logo_id = uuid4()
        box.logo_content = _draw_logo(sample.logo_letter, sample.brand_color)
    return box


def build_channels(box: Box) -> list[ShareChannel]:
    """Return the default channels, with submit counts that add up to `box.submission_count`."""
    random = Random(box.slug)
    channels = build_default_channels()
    submit_counts = Counter(random.choices(channels, CHANNEL_WEIGHTS, k=box.submission_count))
    for channel in channels:
        channel.box_id = box.id
        channel.submit_count = submit_counts[channel]
        channel.open_count = round(channel.submit_count * random.uniform(2, 4))
    return channels


def _draw_logo(letter: str, color: str | None) -> bytes:
    image = Image.new("RGB", (LOGO_SIZE, LOGO_SIZE), "white")
    center = (LOGO_SIZE / 2, LOGO_SIZE / 2)
    ImageDraw.Draw(image).text(center, letter, color, anchor="mm", font_size=160, stroke_width=5)
    output = BytesIO()
    image.save(output, "PNG")
    return encode_logo(output)
