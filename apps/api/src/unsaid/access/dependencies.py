from typing import Annotated

from fastapi import Depends, Header

from unsaid.access.client import ClientIdentity
from unsaid.core.dependencies import IpAddress

ConnectionId = Annotated[
    str | None,
    Header(
        alias="X-Connection-Id",
        max_length=128,
        description="A random id that the client keeps in memory, one per box.",
    ),
]


async def get_client_identity(
    ip_address: IpAddress, connection_id: ConnectionId = None
) -> ClientIdentity:
    return ClientIdentity(ip_address, connection_id)


CurrentClient = Annotated[ClientIdentity, Depends(get_client_identity)]
