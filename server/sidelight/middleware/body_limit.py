"""Rejects oversized request bodies without buffering them."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sidelight.errors import create_error_response

MAX_BODY_BYTES = 1024 * 1024
BODY_TOO_LARGE_MESSAGE = f"The request body exceeds {MAX_BODY_BYTES} bytes."


class BodyLimitMiddleware:
    """Starlette's equivalent answers in plain text instead of the API's error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        if int(Headers(scope=scope).get("content-length", "0")) > MAX_BODY_BYTES:
            response = create_error_response(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE, BODY_TOO_LARGE_MESSAGE
            )
            await response(scope, receive, send)
            return

        received_byte_count = 0

        # A chunked body has no Content-Length.
        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count > MAX_BODY_BYTES:
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, BODY_TOO_LARGE_MESSAGE)
            return message

        await self.app(scope, receive_within_limit, send)
