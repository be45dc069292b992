"""Geocoding of a batch on the event loop, within a work limit."""

import asyncio
from collections.abc import Iterable

from sidelight.errors import InvalidRequestError
from sidelight.geocoding.geocoder import Geocoder
from sidelight.geocoding.schemas import GeocodeQuery, GeocodeResult
from sidelight.geocoding.work_budget import MAX_BATCH_WORK, WorkBudget

# Other requests run after this much work. In a thread, a batch would compete for the GIL instead.
YIELD_INTERVAL_WORK = 2000


async def geocode_queries(
    geocoder: Geocoder, queries: Iterable[GeocodeQuery]
) -> list[GeocodeResult | None]:
    """Refuse a batch past `MAX_BATCH_WORK`: clients would store a null result as "not found"."""
    results: list[GeocodeResult | None] = []
    spent_work = next_yield_work = 0.0
    for query in queries:
        if spent_work > MAX_BATCH_WORK:
            raise InvalidRequestError(
                f"body.queries: The work limit was reached after {len(results)} queries. "
                "Send smaller batches."
            )
        budget = WorkBudget()
        results.append(geocoder.geocode_text(query.text, query.borough, query.facility_ids, budget))
        spent_work += budget.spent
        if spent_work >= next_yield_work:
            await asyncio.sleep(0)
            next_yield_work = spent_work + YIELD_INTERVAL_WORK
    return results
