"""Temporary migrated databases for the tests and the benchmark."""

import os
import secrets
import tempfile
from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, make_url
from sqlalchemy.schema import CreateSchema, DropSchema

from paytide_server.config import DatabaseSettings
from paytide_server.database import upgrade_database

POSTGRESQL_URL = os.environ.get('TEST_DATABASE_URL')
DIALECTS = ['sqlite', 'postgresql'] if POSTGRESQL_URL else ['sqlite']


@contextmanager
def create_temporary_database(dialect):
    """Yield the URL of an empty, migrated database, and delete the database afterwards."""
    create_storage = _create_sqlite_file if dialect == 'sqlite' else _create_postgresql_schema
    with create_storage() as database_url:
        upgrade_database(DatabaseSettings(database_url=database_url))
        yield database_url


@contextmanager
def _create_sqlite_file():
    with tempfile.TemporaryDirectory(prefix='paytide-') as directory:
        yield f'sqlite:///{directory}/sync.sqlite3'


@contextmanager
def _create_postgresql_schema():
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
