"""Settings, read from environment variables of the same names in upper case."""

from pydantic import FilePath, HttpUrl, MySQLDsn, PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    # A validation error must not print the password in DATABASE_URL.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: MySQLDsn
    open_data_url: HttpUrl = HttpUrl("https://data.cityofnewyork.us")
    rate_limit_per_minute: PositiveInt = 300

    app_bundle_id: str = "nyc.sidelight.app"
    apple_root_certificate_path: FilePath | None = None
    google_service_account_path: FilePath | None = None
    google_play_api_url: HttpUrl = HttpUrl("https://androidpublisher.googleapis.com")
