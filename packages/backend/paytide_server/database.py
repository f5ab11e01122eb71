"""Engine configuration, and the differences between SQLite and PostgreSQL."""

import sqlite3
from pathlib import Path

from alembic import command
from alembic.config import Config
from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Connection, event
from sqlalchemy.dialects import postgresql, sqlite

from paytide_server.config import DatabaseSettings
from paytide_server.models import Base

ALEMBIC_CONFIG_PATH = Path(__file__).resolve().parents[1] / 'alembic.ini'

db = SQLAlchemy(metadata=Base.metadata)


def init_database(app: Flask, settings: DatabaseSettings) -> None:
    # With one SQLite connection, threads queue on the pool instead of polling the file lock.
    pool_options = (
        {'pool_size': 1, 'max_overflow': 0} if settings.uses_sqlite else {'pool_pre_ping': True}
    )
    app.config['SQLALCHEMY_DATABASE_URI'] = settings.database_url
    app.config['SQLALCHEMY_ENGINE_OPTIONS'] = {'hide_parameters': True, **pool_options}
    db.init_app(app)
    if settings.uses_sqlite:
        with app.app_context():
            event.listen(db.engine, 'connect', _configure_sqlite_connection)
            event.listen(db.engine, 'begin', _begin_immediate_transaction)


def upgrade_database(settings: DatabaseSettings) -> None:
    """Run `alembic upgrade head` on `settings.database_url`."""
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={'settings': settings}), 'head')


def create_upsert(dialect_name: str, model: type[Base]) -> postgresql.Insert | sqlite.Insert:
    """Return an INSERT for `model` that supports ON CONFLICT in the given dialect."""
    return sqlite.insert(model) if dialect_name == 'sqlite' else postgresql.insert(model)


def _configure_sqlite_connection(connection: sqlite3.Connection, _pool_entry: object) -> None:
    # Disable the driver's implicit BEGIN; _begin_immediate_transaction replaces it.
    connection.isolation_level = None
    connection.execute('PRAGMA busy_timeout = 8000')
    connection.execute('PRAGMA journal_mode = WAL')
    connection.execute('PRAGMA foreign_keys = ON')


def _begin_immediate_transaction(connection: Connection) -> None:
    # SQLite has no FOR UPDATE, so the write lock is acquired before the first read.
    connection.exec_driver_sql('BEGIN IMMEDIATE')
