"""Registering, listing and removing devices."""

import hashlib
import secrets

from sqlalchemy import Connection, delete, exists, insert, select, update

from paytide_server.database import create_upsert, db
from paytide_server.errors import InvalidRequestError, UnauthorizedError
from paytide_server.models import Device, SyncGroup
from paytide_server.schemas import DeviceSummary, RegistrationRequest
from paytide_server.services.groups import lock_group

IS_UNREACHABLE = SyncGroup.join_token_hash.is_(None) & ~exists().where(
    Device.group_id == SyncGroup.id
)


def register_device(registration: RegistrationRequest, now: int) -> str:
    """Add a device to the group of `registration.join_token` and return the device's id."""
    device_id = _generate_id()
    token_hash = _hash_join_token(registration.join_token) if registration.join_token else None
    with db.engine.begin() as connection:
        if registration.registration_mode == 'join':
            group_id = _find_group(connection, token_hash)
        else:
            group_id = _find_or_create_group(connection, token_hash)
        connection.execute(
            insert(Device).values(
                id=device_id, group_id=group_id, name=registration.device_name, created_at=now
            )
        )
    return device_id


def list_devices(device_id: str) -> list[DeviceSummary]:
    """Return the devices in the group of `device_id`, in registration order."""
    with db.engine.begin() as connection:
        group = lock_group(connection, device_id)
        rows = connection.execute(
            select(Device.name, Device.last_sync_at)
            .where(Device.group_id == group.id)
            .order_by(Device.created_at, Device.id)
        )
        return [DeviceSummary(name=name, last_sync_at=last_sync_at) for name, last_sync_at in rows]


def delete_device(device_id: str, now: int) -> None:
    """Revoke one device. The group outlives its last device only if a join token can reach it."""
    with db.engine.begin() as connection:
        is_own_group = SyncGroup.id == lock_group(connection, device_id).id
        connection.execute(delete(Device).where(Device.id == device_id))
        connection.execute(update(SyncGroup).where(is_own_group).values(last_disconnect_at=now))
        connection.execute(delete(SyncGroup).where(is_own_group, IS_UNREACHABLE))


def _generate_id() -> str:
    # Random, not sequential: after a restore, an old key must not match a new device.
    return secrets.token_hex(16)


def _hash_join_token(join_token: str) -> str:
    # The token has 120 bits of entropy, so it needs no salt or key stretching.
    return hashlib.sha256(join_token.encode()).hexdigest()


def _find_group(connection: Connection, token_hash: str | None) -> str:
    if token_hash is None:
        raise InvalidRequestError('required when registrationMode is join', 'joinToken')
    group_id = connection.scalar(
        select(SyncGroup.id).where(SyncGroup.join_token_hash == token_hash).with_for_update()
    )
    if group_id is None:
        raise UnauthorizedError('joinToken is unknown')
    return group_id


def _find_or_create_group(connection: Connection, token_hash: str | None) -> str:
    # The no-op update locks an existing row and makes RETURNING yield its id.
    statement = (
        create_upsert(connection.dialect.name, SyncGroup)
        .values(id=_generate_id(), join_token_hash=token_hash)
        .on_conflict_do_update(
            index_elements=[SyncGroup.join_token_hash], set_={'join_token_hash': token_hash}
        )
        .returning(SyncGroup.id)
    )
    return connection.execute(statement).scalar_one()
