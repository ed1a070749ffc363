"""The /dev routes, which the app's dev panel and the end-to-end tests call."""

from datetime import timedelta

from fastapi import APIRouter

from dev.apple import AppleCredentials, FakeApple
from dev.mailbox import InMemoryMailer
from unsaid.auth.dependencies import CurrentOwner
from unsaid.auth.schemas import SignInLinkRequest
from unsaid.auth.service import create_sign_in_url
from unsaid.core.clock import get_current_time
from unsaid.core.dependencies import RequestContext
from unsaid.core.mail import Mail
from unsaid.core.schemas import Schema
from unsaid.plans.models import Plan
from unsaid.plans.service import set_plan

BILLING_PERIOD = timedelta(days=30)


class PlanUpdate(Schema):
    plan: Plan


class SignInLink(Schema):
    url: str


def create_dev_router(mailer: InMemoryMailer, apple: FakeApple) -> APIRouter:
    router = APIRouter()
    router.include_router(apple.create_router(), prefix="/apple")

    @router.get("/mailbox")
    async def list_mail() -> list[Mail]:
        return list(reversed(mailer.sent))

    @router.put("/plan", status_code=204)
    async def update_plan(context: RequestContext, owner: CurrentOwner, body: PlanUpdate) -> None:
        await set_plan(context.session, owner.id, body.plan, get_current_time() + BILLING_PERIOD)

    @router.post("/sign-in-links")
    async def create_sign_in_link(context: RequestContext, body: SignInLinkRequest) -> SignInLink:
        return SignInLink(url=await create_sign_in_url(context, body.email))

    @router.post("/apple-credentials")
    async def issue_apple_credentials() -> AppleCredentials:
        return apple.issue_credentials()

    return router
