"""The gazetteer's tables. Apart from `id`, their columns are the fields of the records."""

from datetime import datetime

from sqlalchemy import Double, LargeBinary, String
from sqlalchemy.orm import Mapped, mapped_column

from sidelight.boroughs import Borough
from sidelight.database import Base
from sidelight.gazetteer.records import Roadway, SiteType

NAME_LENGTH = 255
CODE_LENGTH = 32


class GazetteerImport(Base):
    """A completed import. The highest `id` is the version of the other tables' content."""

    __tablename__ = "gazetteer_imports"

    id: Mapped[int] = mapped_column(primary_key=True)
    completed_at: Mapped[datetime]


class StreetSegment(Base):
    __tablename__ = "street_segments"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    borough: Mapped[Borough]
    street_name: Mapped[str] = mapped_column(String(NAME_LENGTH))
    street_code: Mapped[str] = mapped_column(String(CODE_LENGTH))
    roadway: Mapped[Roadway]
    polyline: Mapped[bytes] = mapped_column(LargeBinary)
    length_m: Mapped[float] = mapped_column(Double)
    left_low: Mapped[int | None]
    left_high: Mapped[int | None]
    left_zip: Mapped[str | None] = mapped_column(String(CODE_LENGTH))
    right_low: Mapped[int | None]
    right_high: Mapped[int | None]
    right_zip: Mapped[str | None] = mapped_column(String(CODE_LENGTH))


class Site(Base):
    __tablename__ = "sites"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    type: Mapped[SiteType]
    borough: Mapped[Borough]
    lon: Mapped[float] = mapped_column(Double)
    lat: Mapped[float] = mapped_column(Double)
    name: Mapped[str] = mapped_column(String(NAME_LENGTH))
    alternative_name: Mapped[str] = mapped_column(String(NAME_LENGTH))
    park_id: Mapped[str] = mapped_column(String(CODE_LENGTH))
    park_name: Mapped[str] = mapped_column(String(NAME_LENGTH))
    section_name: Mapped[str] = mapped_column(String(NAME_LENGTH))
    facility_id: Mapped[str] = mapped_column(String(CODE_LENGTH))
    sport_code: Mapped[str] = mapped_column(String(CODE_LENGTH))
