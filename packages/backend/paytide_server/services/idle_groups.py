"""Listing and deleting groups in which no device has registered, synced or disconnected lately."""

from typing import NamedTuple

from sqlalchemy import case, delete, func, select

from paytide_server.database import db
from paytide_server.models import Device, SyncGroup

LAST_DEVICE_ACTIVITY = (
    select(func.max(func.coalesce(Device.last_sync_at, Device.created_at)))
    .where(Device.group_id == SyncGroup.id)
    .scalar_subquery()
)
# Without devices the comparison is NULL, which selects last_disconnect_at.
LAST_ACTIVITY = case(
    (SyncGroup.last_disconnect_at < LAST_DEVICE_ACTIVITY, LAST_DEVICE_ACTIVITY),
    else_=SyncGroup.last_disconnect_at,
)


class IdleGroup(NamedTuple):
    id: str
    last_activity_at: int
    record_count: int
    byte_count: int


def list_idle_groups(cutoff_time: int) -> list[IdleGroup]:
    """Return the groups whose last activity precedes `cutoff_time`, longest idle first."""
    statement = (
        select(SyncGroup.id, LAST_ACTIVITY, SyncGroup.record_count, SyncGroup.byte_count)
        .where(cutoff_time > LAST_ACTIVITY)
        .order_by(LAST_ACTIVITY, SyncGroup.id)
    )
    with db.engine.begin() as connection:
        return [IdleGroup(*row) for row in connection.execute(statement)]


def delete_idle_group(group_id: str, cutoff_time: int) -> bool:
    """Delete the group and return True, unless it has been active since `cutoff_time`."""
    with db.engine.begin() as connection:
        # A separate statement, so that the DELETE sees the commit of a request that held the lock.
        connection.execute(select(SyncGroup.id).where(SyncGroup.id == group_id).with_for_update())
        result = connection.execute(
            delete(SyncGroup).where(SyncGroup.id == group_id, cutoff_time > LAST_ACTIVITY)
        )
        return result.rowcount == 1
