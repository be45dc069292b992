"""Tuning of Python's cyclic garbage collector."""

import gc
from collections.abc import Iterator
from contextlib import contextmanager

UNREACHABLE_GC_THRESHOLD = 1_000_000


@contextmanager
def defer_full_garbage_collection() -> Iterator[None]:
    """Building an index allocates a million objects, which each full collection would scan."""
    thresholds = gc.get_threshold()
    # Collections of young objects continue, because requests create garbage meanwhile.
    gc.set_threshold(thresholds[0], thresholds[1], UNREACHABLE_GC_THRESHOLD)
    try:
        yield
    finally:
        gc.set_threshold(*thresholds)
        gc.collect()
