"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import Field, NonNegativeInt, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

KIBIBYTE = 1024
MEBIBYTE = 1024 * KIBIBYTE
CONNECT_TIMEOUT_SECONDS = 5


class DatabaseSettings(BaseSettings):
    """The subset that migrations need, so that they run without JWT_SECRET_KEY."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(default='sqlite:///paytide.sqlite3', repr=False)

    @field_validator('database_url')
    @classmethod
    def normalize_database_url(cls, value: str) -> str:
        try:
            url = make_url(value)
        except ArgumentError:
            raise ValueError('DATABASE_URL is not a valid URL') from None
        if url.get_backend_name() in ('postgres', 'postgresql'):
            query = {'connect_timeout': str(CONNECT_TIMEOUT_SECONDS), **url.query}
            url = url.set(drivername='postgresql+psycopg', query=query)
        elif url.get_backend_name() == 'sqlite' and url.database not in (None, '', ':memory:'):
            # Alembic and Flask-SQLAlchemy resolve a relative path against different directories.
            url = url.set(database=str(Path(str(url.database)).resolve()))
        else:
            raise ValueError('DATABASE_URL must name a SQLite file or a PostgreSQL database')
        return url.render_as_string(hide_password=False)

    @property
    def uses_sqlite(self) -> bool:
        return self.database_url.startswith('sqlite')


class Settings(DatabaseSettings):
    jwt_secret_key: SecretStr = Field(min_length=32)
    trusted_proxy_count: NonNegativeInt = 0
    log_level: Literal['DEBUG', 'INFO', 'WARNING', 'ERROR'] = 'INFO'

    max_request_rows: PositiveInt = 1000
    max_request_bytes: PositiveInt = 5 * MEBIBYTE
    max_page_rows: PositiveInt = 1000
    max_page_bytes: PositiveInt = 256 * KIBIBYTE
    max_data_bytes: PositiveInt = 256 * KIBIBYTE
    max_group_records: PositiveInt = 100_000
    max_group_bytes: PositiveInt = 100 * MEBIBYTE
    max_registrations_per_hour: PositiveInt = 60
