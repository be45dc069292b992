"""A cache for the few thousand permit locations that every phone asks for."""

from sidelight.geocoding.schemas import GeocodeResult, Precision

# About 20 MB. A month of permits takes a third of it.
MAX_POINT_COUNT = 150_000
# A result without paths takes as much memory as this many points.
RESULT_POINT_COUNT = 10
# These may be someone's home.
PRIVATE_PRECISIONS = (Precision.ADDRESS, Precision.INTERSECTION)


class ResultCache:
    """Keys are hashes, so no text is retained. The cache is emptied when it is full."""

    def __init__(self, max_point_count: int = MAX_POINT_COUNT) -> None:
        self._max_point_count = max_point_count
        self._point_count = 0
        self._results: dict[int, GeocodeResult] = {}

    def get_result(self, key: int) -> GeocodeResult | None:
        return self._results.get(key)

    def add_result(self, key: int, result: GeocodeResult) -> None:
        if result.precision in PRIVATE_PRECISIONS:
            return
        point_count = RESULT_POINT_COUNT + sum(map(len, result.paths))
        self._point_count += point_count
        if self._point_count > self._max_point_count:
            self._results.clear()
            self._point_count = point_count
        self._results[key] = result
