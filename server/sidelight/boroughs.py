"""The five boroughs."""

from enum import StrEnum


class Borough(StrEnum):
    MANHATTAN = "Manhattan"
    BROOKLYN = "Brooklyn"
    QUEENS = "Queens"
    BRONX = "Bronx"
    STATEN_ISLAND = "StatenIsland"

    @property
    def display_name(self) -> str:
        return "Staten Island" if self is Borough.STATEN_ISLAND else self.value
