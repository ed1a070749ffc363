"""Authenticates sockets and authorizes each room that they join."""

from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

import socketio
from starlette.requests import HTTPConnection

from unsaid.accounts.models import Owner
from unsaid.auth.sessions import authenticate_session, filter_active_session_ids
from unsaid.boxes.ownership import get_owned_box
from unsaid.core.context import Runtime
from unsaid.core.dependencies import get_ip_address
from unsaid.core.error_handling import to_input_error
from unsaid.core.errors import ErrorCode
from unsaid.core.schemas import Schema, Text
from unsaid.realtime.publisher import (
    format_box_room,
    format_session_room,
    format_submitters_room,
    format_thread_room,
)
from unsaid.submissions.threads import authenticate_thread

_Token = Annotated[str, Text(max_length=200)]
_Acknowledgement = dict[str, bool | str]


class _ConnectAuth(Schema):
    session_token: _Token


class _BoxJoin(Schema):
    box_id: UUID


class _ThreadJoin(Schema):
    reply_token: _Token


@dataclass(frozen=True)
class _OwnerSocket:
    session_id: UUID
    owner: Owner


class SocketHandlers:
    """Each handler catches its exceptions: a client would otherwise get no answer."""

    def __init__(self, server: socketio.AsyncServer, runtime: Runtime) -> None:
        self._server = server
        self._runtime = runtime
        self._owner_sockets: dict[str, _OwnerSocket] = {}

    async def handle_connect(self, socket_id: str, environ: dict[str, Any], auth: object) -> None:
        """Accept a submitter, who sends no `auth`, or an owner with a valid session token."""
        if auth is None:
            return
        try:
            session_token = _ConnectAuth.model_validate(auth).session_token
            async with self._runtime.open_context() as context:
                session = await authenticate_session(context, session_token)
        except Exception as exception:
            raise socketio.exceptions.ConnectionRefusedError(
                to_input_error(exception).code
            ) from None
        self._owner_sockets[socket_id] = _OwnerSocket(session.id, session.owner)
        await self._server.enter_room(socket_id, format_session_room(session.id))

    async def handle_disconnect(self, socket_id: str, reason: str) -> None:
        self._owner_sockets.pop(socket_id, None)

    async def join_box(self, socket_id: str, payload: object = None) -> _Acknowledgement:
        owner_socket = self._owner_sockets.get(socket_id)
        if owner_socket is None:
            return {"ok": False, "code": ErrorCode.UNAUTHORIZED}
        try:
            box_id = _BoxJoin.model_validate(payload).box_id
            async with self._runtime.open_context() as context:
                await get_owned_box(context.session, owner_socket.owner, box_id)
        except Exception as exception:
            return {"ok": False, "code": to_input_error(exception).code}
        return await self._enter_rooms(socket_id, format_box_room(box_id))

    async def join_thread(self, socket_id: str, payload: object = None) -> _Acknowledgement:
        try:
            reply_token = _ThreadJoin.model_validate(payload).reply_token
            # REMOTE_ADDR is always loopback; the client's address is in the ASGI scope.
            scope = self._server.get_environ(socket_id)["asgi.scope"]
            ip_address = await get_ip_address(HTTPConnection(scope))
            async with self._runtime.open_context() as context:
                thread = await authenticate_thread(context, reply_token, ip_address)
        except Exception as exception:
            return {"ok": False, "code": to_input_error(exception).code}
        return await self._enter_rooms(
            socket_id,
            format_thread_room(thread.suggestion.id),
            format_submitters_room(thread.box.id),
        )

    async def disconnect_revoked_sessions(self) -> None:
        session_ids = {socket.session_id for socket in self._owner_sockets.values()}
        if not session_ids:
            return
        async with self._runtime.open_context() as context:
            active_ids = await filter_active_session_ids(context, session_ids)
            await context.events.disconnect_sessions(list(session_ids - active_ids))

    async def _enter_rooms(self, socket_id: str, *rooms: str) -> _Acknowledgement:
        # The client may have disconnected during the database query.
        if self._server.rooms(socket_id):
            for room in rooms:
                await self._server.enter_room(socket_id, room)
        return {"ok": True}
