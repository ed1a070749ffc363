"""The format of the TOML files in data/."""

import tomllib
from pathlib import Path
from typing import Any

from pydantic import BaseModel

from unsaid.boxes.models import BoxStatus, EmailMode, IdentityMode
from unsaid.plans.models import Plan
from unsaid.submissions.models import Moderation, ResolutionStatus

DATA_DIRECTORY = Path(__file__).parent / "data"


class SampleSuggestion(BaseModel, extra="forbid"):
    body: str
    category: str | None = None
    display_name: str | None = None
    read: bool = True
    starred: bool = False
    moderation: Moderation = Moderation.VISIBLE
    resolution_status: ResolutionStatus = ResolutionStatus.OPEN
    # A fixed token is listed by GET /dev/fixtures.
    reply_token: str | None = None
    # Authors alternate, starting with the owner.
    messages: list[str] = []


class SampleBox(BaseModel, extra="forbid"):
    summary: str
    slug: str
    question: str
    description: str
    categories: list[str] = []
    status: BoxStatus = BoxStatus.ACTIVE
    blocked_words: list[str] = []
    identity_mode: IdentityMode = IdentityMode.ANONYMOUS
    password: str | None = None
    email_mode: EmailMode = EmailMode.OFF
    allowed_domains: list[str] = []
    max_submissions: int | None = None
    brand_color: str | None = None
    logo_letter: str | None = None

    # Suggestions are dated between `age_days` and `closed_days_ago` days before the seed runs.
    age_days: int
    closed_days_ago: int = 0
    current_month_only: bool = False
    expired: bool = False

    # Newest first.
    suggestions: list[SampleSuggestion] = []


class SampleOwner(BaseModel, extra="forbid"):
    label: str
    summary: str
    email: str
    display_name: str
    plan: Plan
    box_files: list[str]


def load_sample_owners() -> list[SampleOwner]:
    return [SampleOwner.model_validate(owner) for owner in _read_toml("owners")["owners"]]


def load_sample_boxes(owner: SampleOwner) -> list[SampleBox]:
    return [SampleBox.model_validate(_read_toml(f"boxes/{name}")) for name in owner.box_files]


def _read_toml(name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))
