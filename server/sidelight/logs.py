"""Logging that excludes query strings, request bodies and client addresses."""

import logging
import traceback


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("sidelight").setLevel(logging.INFO)
    # uvicorn's access log has the client address and query string. A filter, unlike a level,
    # persists when uvicorn applies its own logging configuration afterwards.
    logging.getLogger("uvicorn.access").addFilter(lambda _record: False)
    # httpx logs each URL at INFO, and a Google Play URL contains the purchase token.
    logging.getLogger("httpx").setLevel(logging.WARNING)


def format_redacted_traceback(error: BaseException) -> str:
    """Format the frames and types of `error` and its causes. Messages may quote request input."""
    chain: list[BaseException] = []
    cause: BaseException | None = error
    while cause is not None and cause not in chain:
        chain.append(cause)
        cause = cause.__cause__ or cause.__context__
    return "\nCaused by:\n".join(
        "".join(traceback.format_tb(exception.__traceback__)) + type(exception).__qualname__
        for exception in chain
    )
