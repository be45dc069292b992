import asyncio

import pytest
from sqlalchemy import event, text

from dev.sample_gazetteer import create_sample_rows, import_sample_gazetteer
from sidelight.boroughs import Borough
from sidelight.gazetteer.datasets import SITE_DATASETS
from sidelight.gazetteer.importer import import_gazetteer
from sidelight.gazetteer.records import SiteType
from sidelight.geocoding import provider as provider_module
from sidelight.geocoding.provider import GeocoderProvider


@pytest.fixture
def provider(engine):
    import_sample_gazetteer(engine)
    provider = GeocoderProvider(engine)
    provider.refresh_geocoder()
    return provider


def import_plaza(engine, name):
    rows = create_sample_rows()
    rows[SITE_DATASETS[SiteType.PLAZA].id][0]["plazaname"] = name
    import_gazetteer(engine, lambda dataset: rows[dataset.id])


def has_plaza(provider, name):
    return provider.geocoder.geocode_text(name, Borough.QUEENS) is not None


def run_before_first_segment_query(engine, callback):
    callbacks = [callback]

    @event.listens_for(engine, "before_cursor_execute")
    def handle_statement(connection, _cursor, statement, *_arguments):
        if callbacks and "street_segments.polyline" in statement:
            callbacks.pop()(connection)


def test_unchanged_gazetteer_is_not_indexed_again(provider):
    geocoder = provider.geocoder

    provider.refresh_geocoder()

    assert provider.geocoder is geocoder


def test_polling_loads_a_later_import(engine, monkeypatch):
    monkeypatch.setattr(provider_module, "POLL_INTERVAL_SECONDS", 0.01)
    provider = GeocoderProvider(engine)

    async def import_while_polling():
        async with provider.poll_gazetteer(), asyncio.timeout(30):
            import_plaza(engine, "Diversity Plaza")
            while provider.geocoder is None:  # noqa: ASYNC110 - the provider has no event
                await asyncio.sleep(0.01)

    asyncio.run(import_while_polling())

    assert has_plaza(provider, "Diversity Plaza")


def test_import_during_a_load_does_not_mix_two_versions(engine, provider):
    import_plaza(engine, "Diversity Plaza")
    run_before_first_segment_query(engine, lambda _connection: import_plaza(engine, "Bliss Plaza"))

    provider.refresh_geocoder()

    assert has_plaza(provider, "Diversity Plaza")


def test_lost_connection_keeps_the_geocoder_until_the_next_refresh(engine, provider):
    def kill_connection(connection):
        connection_id = connection.scalar(text("SELECT CONNECTION_ID()"))
        with engine.connect() as other_connection:
            other_connection.execute(text(f"KILL {connection_id}"))

    import_plaza(engine, "Diversity Plaza")
    run_before_first_segment_query(engine, kill_connection)

    provider.refresh_geocoder()
    assert has_plaza(provider, "Corona Plaza")

    provider.refresh_geocoder()
    assert has_plaza(provider, "Diversity Plaza")
