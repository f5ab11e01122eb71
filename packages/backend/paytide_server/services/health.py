"""The readiness check."""

from sqlalchemy import select

from paytide_server.database import db
from paytide_server.models import SyncGroup


def check_database() -> None:
    """Raise if the database is unreachable or has not been migrated."""
    with db.engine.connect() as connection:
        connection.execute(select(SyncGroup.id).limit(1))
