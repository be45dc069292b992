"""Add the gazetteer"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "gazetteer_imports",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("completed_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gazetteer_imports")),
    )
    op.create_table(
        "sites",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column(
            "type",
            sa.Enum("PARK", "PERMIT_AREA", "ATHLETIC_FIELD", "PLAZA", name="sitetype"),
            nullable=False,
        ),
        sa.Column(
            "borough",
            sa.Enum("MANHATTAN", "BROOKLYN", "QUEENS", "BRONX", "STATEN_ISLAND", name="borough"),
            nullable=False,
        ),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("name", sa.String(length=255), nullable=False),
        sa.Column("alternative_name", sa.String(length=255), nullable=False),
        sa.Column("park_id", sa.String(length=32), nullable=False),
        sa.Column("park_name", sa.String(length=255), nullable=False),
        sa.Column("section_name", sa.String(length=255), nullable=False),
        sa.Column("facility_id", sa.String(length=32), nullable=False),
        sa.Column("sport_code", sa.String(length=32), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
    )
    op.create_table(
        "street_segments",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column(
            "borough",
            sa.Enum("MANHATTAN", "BROOKLYN", "QUEENS", "BRONX", "STATEN_ISLAND", name="borough"),
            nullable=False,
        ),
        sa.Column("street_name", sa.String(length=255), nullable=False),
        sa.Column("street_code", sa.String(length=32), nullable=False),
        sa.Column(
            "roadway", sa.Enum("STREET", "HIGHWAY", "FOOTPATH", name="roadway"), nullable=False
        ),
        sa.Column("polyline", sa.LargeBinary(), nullable=False),
        sa.Column("length_m", sa.Double(), nullable=False),
        sa.Column("left_low", sa.Integer(), nullable=True),
        sa.Column("left_high", sa.Integer(), nullable=True),
        sa.Column("left_zip", sa.String(length=32), nullable=True),
        sa.Column("right_low", sa.Integer(), nullable=True),
        sa.Column("right_high", sa.Integer(), nullable=True),
        sa.Column("right_zip", sa.String(length=32), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_street_segments")),
    )


def downgrade() -> None:
    op.drop_table("street_segments")
    op.drop_table("sites")
    op.drop_table("gazetteer_imports")
