"""The readiness check."""

from sqlalchemy import select
from sqlalchemy.exc import ProgrammingError

from paytide_server.database import db
from paytide_server.errors import DatabaseUnavailableError
from paytide_server.models import Base


def check_database() -> None:
    """Raise if the database is unreachable, or lacks a column because it has not been migrated."""
    with db.engine.connect() as connection:
        try:
            for table in Base.metadata.sorted_tables:
                connection.execute(select(table).limit(0))
        except ProgrammingError:
            # SQLite reports a missing column as an OperationalError, which is already a 503.
            raise DatabaseUnavailableError('The database has not been migrated') from None
