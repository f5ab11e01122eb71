"""Locking and deleting the group that a device belongs to."""

from typing import NamedTuple

from sqlalchemy import Connection, bindparam, delete, select

from paytide_server.database import db
from paytide_server.errors import UnauthorizedError
from paytide_server.models import Device, SyncGroup


class LockedGroup(NamedTuple):
    id: str
    last_revision: int
    record_count: int
    byte_count: int
    schema_version: int
    device_max_cursor: int


LOCK_GROUP = (
    select(
        SyncGroup.id,
        SyncGroup.last_revision,
        SyncGroup.record_count,
        SyncGroup.byte_count,
        SyncGroup.schema_version,
        Device.max_cursor,
    )
    .join(Device)
    .where(Device.id == bindparam('device_id'))
    .with_for_update(of=SyncGroup)
)


def lock_group(connection: Connection, device_id: str) -> LockedGroup:
    """Lock the group of `device_id` until the transaction ends. An unknown device is a 401."""
    row = connection.execute(LOCK_GROUP, {'device_id': device_id}).one_or_none()
    if row is None:
        raise UnauthorizedError
    return LockedGroup(*row)


def delete_group(device_id: str) -> None:
    """Delete the group of `device_id`; foreign keys cascade to its devices and records."""
    with db.engine.begin() as connection:
        group = lock_group(connection, device_id)
        connection.execute(delete(SyncGroup).where(SyncGroup.id == group.id))
