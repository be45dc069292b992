"""The street network: streets, their segments and the nodes at which those meet."""

import sys
from bisect import bisect_left, bisect_right, insort
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from operator import attrgetter
from typing import NamedTuple

from sidelight.boroughs import Borough
from sidelight.gazetteer.records import Roadway, SegmentRecord
from sidelight.geometry import Point, unpack_polyline


class AddressRange(NamedTuple):
    """The house numbers on one side of a segment, from the start of `polyline` to its end."""

    first_number: int
    last_number: int
    zip_code: str | None
    polyline: bytes


get_first_number = attrgetter("first_number")


@dataclass(eq=False, slots=True)
class Street:
    """All segments of one name in one borough."""

    borough: Borough
    name: str
    codes: set[str] = field(default_factory=set)
    nodes: set[Point] = field(default_factory=set)
    # Sorted by `first_number`.
    address_ranges: list[AddressRange] = field(default_factory=list)
    max_range_width: int = 0

    def add_address_range(self, address_range: AddressRange) -> None:
        insort(self.address_ranges, address_range, key=get_first_number)
        width = address_range.last_number - address_range.first_number
        self.max_range_width = max(self.max_range_width, width)

    def find_address_ranges(self, low: int, high: int) -> list[AddressRange]:
        """Return the ranges that overlap the house numbers from `low` to `high`."""
        start = bisect_left(self.address_ranges, low - self.max_range_width, key=get_first_number)
        end = bisect_right(self.address_ranges, high, key=get_first_number)
        return [each for each in self.address_ranges[start:end] if each.last_number >= low]


@dataclass(eq=False, slots=True)
class Segment:
    street: Street
    start: Point
    end: Point
    length_m: float
    roadway: Roadway
    polyline: bytes

    def get_opposite_node(self, node: Point) -> Point:
        return self.end if node == self.start else self.start


class StreetNetwork:
    def __init__(self, records: Iterable[SegmentRecord]) -> None:
        self.streets: dict[Borough, dict[str, Street]] = {borough: {} for borough in Borough}
        self.segments_by_node: dict[Point, list[Segment]] = defaultdict(list)
        # Equal nodes share one tuple, which saves a third of the network's memory.
        nodes: dict[Point, Point] = {}
        for record in records:
            points = unpack_polyline(record.polyline)
            start = nodes.setdefault(points[0], points[0])
            end = nodes.setdefault(points[-1], points[-1])
            self._add_segment(record, start, end)

    def _add_segment(self, record: SegmentRecord, start: Point, end: Point) -> None:
        streets = self.streets[record.borough]
        street = streets.get(record.street_name)
        if street is None:
            street = streets[record.street_name] = Street(record.borough, record.street_name)
        street.codes.add(record.street_code)
        segment = Segment(street, start, end, record.length_m, record.roadway, record.polyline)
        for node in (start, end):
            street.nodes.add(node)
            self.segments_by_node[node].append(segment)
        for low, high, zip_code in (
            (record.left_low, record.left_high, record.left_zip),
            (record.right_low, record.right_high, record.right_zip),
        ):
            # A side without addresses has the range 0 to 0.
            if low is not None and high:
                address_range = AddressRange(
                    low or high, high, zip_code and sys.intern(zip_code), record.polyline
                )
                street.add_address_range(address_range)

    def find_border_streets(self) -> dict[Borough, set[Street]]:
        """Return, for each borough, the streets of other boroughs that touch one of its own."""
        border_streets: dict[Borough, set[Street]] = {borough: set() for borough in Borough}
        for segments in self.segments_by_node.values():
            boroughs = {segment.street.borough for segment in segments}
            if len(boroughs) > 1:
                for segment in segments:
                    for borough in boroughs - {segment.street.borough}:
                        border_streets[borough].add(segment.street)
        return border_streets
