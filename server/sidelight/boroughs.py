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


BOROUGHS_BY_ZIP_PREFIX = {
    **dict.fromkeys(("100", "101", "102"), Borough.MANHATTAN),
    "103": Borough.STATEN_ISLAND,
    "104": Borough.BRONX,
    "112": Borough.BROOKLYN,
    **dict.fromkeys(("110", "111", "113", "114", "116"), Borough.QUEENS),
}


def find_zip_code_borough(zip_code: str) -> Borough | None:
    return BOROUGHS_BY_ZIP_PREFIX.get(zip_code[:3])
