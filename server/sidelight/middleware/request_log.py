"""Logs requests and unhandled exceptions without anything that the client sent."""

import logging
import time
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sidelight.errors import create_error_response
from sidelight.logs import format_redacted_traceback

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:  # noqa: BLE001 - uvicorn would log the exception's message
            logger.error("Unhandled exception\n%s", format_redacted_traceback(error))
            if status is None:
                response = create_error_response(
                    HTTPStatus.INTERNAL_SERVER_ERROR, "The server failed to handle the request."
                )
                await response(scope, receive, send_and_record_status)

        # The path of a request that matched no route is arbitrary client input.
        route_path = scope["route"].path if "route" in scope else "-"
        duration_ms = (time.perf_counter() - start_time) * 1000
        logger.info("%s %s %s %.1f ms", scope["method"], route_path, status, duration_ms)
