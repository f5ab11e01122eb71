"""Temporary databases for the tests and the benchmark."""

import os
import secrets
import tempfile
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager

from sqlalchemy import NullPool, create_engine, make_url
from sqlalchemy.schema import CreateSchema, DropSchema

from paytide_server.config import DatabaseSettings

POSTGRESQL_URL = os.environ.get('TEST_DATABASE_URL', '')
DIALECTS = ['sqlite', 'postgresql'] if POSTGRESQL_URL else ['sqlite']


def create_temporary_database(dialect: str) -> AbstractContextManager[str]:
    """Provide the URL of a database without tables, and delete the database afterwards."""
    return _create_sqlite_file() if dialect == 'sqlite' else _create_postgresql_schema()


@contextmanager
def _create_sqlite_file() -> Iterator[str]:
    with tempfile.TemporaryDirectory(prefix='paytide-') as directory:
        yield f'sqlite:///{directory}/sync.sqlite3'


@contextmanager
def _create_postgresql_schema() -> Iterator[str]:
    # A private schema leaves the other data in TEST_DATABASE_URL untouched.
    schema_name = f'paytide_test_{secrets.token_hex(8)}'
    url = make_url(DatabaseSettings(database_url=POSTGRESQL_URL).database_url)
    engine = create_engine(url, poolclass=NullPool)
    with engine.begin() as connection:
        connection.execute(CreateSchema(schema_name))
    try:
        schema_url = url.update_query_dict({'options': f'-csearch_path={schema_name}'})
        yield schema_url.render_as_string(hide_password=False)
    finally:
        with engine.begin() as connection:
            connection.execute(DropSchema(schema_name, cascade=True))
