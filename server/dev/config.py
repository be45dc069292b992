"""Settings of the development server and the tests."""

from pydantic import MySQLDsn

from sidelight.config import Settings


class DevSettings(Settings):
    database_url: MySQLDsn = MySQLDsn("mysql://root@127.0.0.1:3306/sidelight_dev")
    host: str = "0.0.0.0"  # noqa: S104 - a phone on the LAN must reach the server
    port: int = 8000
