from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from unsaid.accounts.models import Owner
from unsaid.api_keys.service import authenticate_api_key
from unsaid.core.dependencies import RequestContext

_bearer_scheme = HTTPBearer(scheme_name="ApiKey")


async def get_api_key_owner(
    context: RequestContext,
    authorization: Annotated[HTTPAuthorizationCredentials, Depends(_bearer_scheme)],
) -> Owner:
    return await authenticate_api_key(context, authorization.credentials)


ApiKeyOwner = Annotated[Owner, Depends(get_api_key_owner)]
