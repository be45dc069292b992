"""A deterministic limit on the work that geocoding may do.

Each step whose cost depends on the text or on the gazetteer's size calls `charge_work`. The steps
are weighted so that a unit is roughly a microsecond of CPU time.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from dataclasses import dataclass

# The costliest real permit takes about two thirds of the first limit, and the 500 costliest
# together about half of the second.
MAX_TEXT_WORK = 30_000
MAX_BATCH_WORK = 1_000_000


class WorkLimitError(Exception):
    """A step would exceed the limit of the active budget."""


@dataclass(slots=True)
class WorkBudget:
    limit: float = MAX_TEXT_WORK
    spent: float = 0


_active_budget: ContextVar[WorkBudget] = ContextVar("active_budget")


@contextmanager
def limit_work(budget: WorkBudget) -> Iterator[None]:
    """Charge the block's work to `budget`, and exit the block silently when it is exhausted."""
    token = _active_budget.set(budget)
    try:
        yield
    except WorkLimitError:
        pass
    finally:
        _active_budget.reset(token)


def charge_work(units: float) -> None:
    """Add `units` to the active budget. It must be called within `limit_work`."""
    budget = _active_budget.get()
    budget.spent += units
    if budget.spent > budget.limit:
        raise WorkLimitError
