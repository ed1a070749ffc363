"""FastAPI dependencies that all routers share. They are async to stay out of the thread pool."""

from collections.abc import AsyncIterator
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection

from unsaid.core.context import Context, Runtime


async def open_request_context(request: Request) -> AsyncIterator[Context]:
    runtime: Runtime = request.app.state.runtime
    async with runtime.open_context() as context:
        yield context


async def get_ip_address(connection: HTTPConnection) -> str:
    """Return the client's IP address, for rate limiter keys only.

    An IPv6 subscriber controls a whole /64 network, so that network counts as one address.
    """
    host = connection.client.host if connection.client else ""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


RequestContext = Annotated[Context, Depends(open_request_context)]
IpAddress = Annotated[str, Depends(get_ip_address)]
