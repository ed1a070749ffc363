from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from unsaid.accounts.models import Owner
from unsaid.auth.models import OwnerSession
from unsaid.auth.sessions import authenticate_session
from unsaid.core.dependencies import RequestContext

_bearer_scheme = HTTPBearer(scheme_name="SessionToken")


async def get_current_session(
    context: RequestContext,
    authorization: Annotated[HTTPAuthorizationCredentials, Depends(_bearer_scheme)],
) -> OwnerSession:
    return await authenticate_session(context, authorization.credentials)


CurrentSession = Annotated[OwnerSession, Depends(get_current_session)]


async def get_current_owner(owner_session: CurrentSession) -> Owner:
    return owner_session.owner


CurrentOwner = Annotated[Owner, Depends(get_current_owner)]
