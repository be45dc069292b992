"""A per-client request limit, counted in the memory of each worker process."""

import math
import time
from collections import OrderedDict
from dataclasses import dataclass
from http import HTTPStatus
from ipaddress import AddressValueError, IPv6Address

from starlette.types import ASGIApp, Receive, Scope, Send

from sidelight.errors import create_error_response

WINDOW_SECONDS = 60
MAX_TRACKED_CLIENTS = 50_000
EXEMPT_PATHS = frozenset({"/health"})


@dataclass(slots=True)
class _Window:
    end_time: float
    request_count: int = 0


class RateLimiter:
    """Counts requests in a fixed window that starts at a client's first request."""

    def __init__(self, request_limit: int, max_clients: int = MAX_TRACKED_CLIENTS) -> None:
        self._request_limit = request_limit
        self._max_clients = max_clients
        # All windows have the same duration, so insertion order is also expiry order.
        self._windows: OrderedDict[int, _Window] = OrderedDict()

    def record_request(self, client_key: int, now: float) -> int | None:
        """Return the seconds until `client_key` may retry, or None if the request is allowed."""
        while self._windows and next(iter(self._windows.values())).end_time <= now:
            self._windows.popitem(last=False)

        window = self._windows.get(client_key)
        if window is None:
            if len(self._windows) >= self._max_clients:
                self._windows.popitem(last=False)
            window = self._windows[client_key] = _Window(end_time=now + WINDOW_SECONDS)

        window.request_count += 1
        if window.request_count <= self._request_limit:
            return None
        return math.ceil(window.end_time - now)


def hash_client_address(host: str) -> int:
    """Hash `host` with the process's random seed. The hosts of an IPv6 /64 share one hash."""
    # Raising AddressValueError for each IPv4 client takes longer than counting its request.
    if ":" not in host:
        return hash(host)
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return hash(host)
    return hash(str(address.ipv4_mapped) if address.ipv4_mapped else address.packed[:8])


class RateLimitMiddleware:
    def __init__(self, app: ASGIApp, requests_per_minute: int) -> None:
        self.app = app
        self._limiter = RateLimiter(requests_per_minute)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"] in EXEMPT_PATHS:
            await self.app(scope, receive, send)
            return

        # A connection over a Unix socket has no client address.
        host, _port = scope.get("client") or ("", 0)
        retry_seconds = self._limiter.record_request(hash_client_address(host), time.monotonic())
        if retry_seconds is None:
            await self.app(scope, receive, send)
            return

        response = create_error_response(
            HTTPStatus.TOO_MANY_REQUESTS,
            f"Too many requests. Retry in {retry_seconds} seconds.",
            {"Retry-After": str(retry_seconds)},
        )
        await response(scope, receive, send)
