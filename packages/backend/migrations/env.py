"""Alembic environment. The database is DATABASE_URL unless the caller passes `settings`."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from paytide_server.config import DatabaseSettings
from paytide_server.models import Base

settings = context.config.attributes.get('settings') or DatabaseSettings()

if context.is_offline_mode():
    context.configure(url=settings.database_url, literal_binds=True)
    with context.begin_transaction():
        context.run_migrations()
else:
    # Not the app's engine: with SQLite foreign keys on, a batch table rebuild cascades deletes.
    with create_engine(settings.database_url, poolclass=NullPool).connect() as connection:
        context.configure(connection, target_metadata=Base.metadata, render_as_batch=True)
        with context.begin_transaction():
            context.run_migrations()
