"""Lists the sample logins, boxes and reply codes for the dev panel."""

from fastapi import APIRouter

from dev.seed.samples import load_sample_boxes, load_sample_owners
from unsaid.boxes.views import build_box_url
from unsaid.core.dependencies import RequestContext
from unsaid.core.schemas import Schema

router = APIRouter()


class LoginFixture(Schema):
    label: str
    description: str
    email: str


class BoxFixture(Schema):
    question: str
    slug: str
    url: str
    description: str
    password: str | None


class ReplyCodeFixture(Schema):
    description: str
    reply_token: str


class Fixtures(Schema):
    logins: list[LoginFixture]
    boxes: list[BoxFixture]
    reply_codes: list[ReplyCodeFixture]


@router.get("/fixtures")
def get_fixtures(context: RequestContext) -> Fixtures:
    owners = load_sample_owners()
    boxes = [box for owner in owners for box in load_sample_boxes(owner)]
    return Fixtures(
        logins=[
            LoginFixture(label=owner.label, description=owner.summary, email=owner.email)
            for owner in owners
        ],
        boxes=[
            BoxFixture(
                question=box.question,
                slug=box.slug,
                url=build_box_url(context.settings, box.slug),
                description=box.summary,
                password=box.password,
            )
            for box in boxes
        ],
        reply_codes=[
            ReplyCodeFixture(description=suggestion.body, reply_token=suggestion.reply_token)
            for box in boxes
            for suggestion in box.suggestions
            if suggestion.reply_token
        ],
    )
