"""One sync request: store the uploads and read the next page, in one transaction."""

from collections.abc import Mapping, Sequence

from sqlalchemy import Connection, bindparam, case, update

from paytide_server.config import Settings
from paytide_server.database import db
from paytide_server.errors import CursorAheadError, QuotaExceededError
from paytide_server.models import Device, SyncGroup
from paytide_server.schemas import SyncRequest, SyncResponse
from paytide_server.services import records
from paytide_server.services.groups import LockedGroup, lock_group
from paytide_server.services.merge import RecordKey, RecordVersion, merge_uploads
from paytide_server.services.serialization import build_sync_response, extract_uploads

UPDATE_GROUP = update(SyncGroup).where(SyncGroup.id == bindparam('group_id'))

UPDATE_DEVICE = (
    update(Device)
    .where(Device.id == bindparam('device_id'))
    .values(
        last_sync_at=bindparam('now'),
        max_cursor=case(
            (Device.max_cursor < bindparam('server_time'), bindparam('server_time')),
            else_=Device.max_cursor,
        ),
    )
)


def sync_records(device_id: str, body: SyncRequest, settings: Settings, now: int) -> SyncResponse:
    uploads = extract_uploads(body, settings)
    with db.engine.begin() as connection:
        group = lock_group(connection, device_id)
        # Compared per device: after a restore, other devices' uploads advance the group's
        # revision past this cursor and would hide the gap.
        if body.since > group.device_max_cursor:
            raise CursorAheadError(
                f'since={body.since} exceeds the highest serverTime sent to this device; '
                'upload all records again with since=0'
            )
        winners = _store_uploads(connection, group, uploads, settings, now) if uploads else []
        page = records.load_page(connection, group.id, body.since, settings)
        server_time = page.versions[-1].revision if page.versions else body.since
        connection.execute(
            UPDATE_DEVICE, {'device_id': device_id, 'now': now, 'server_time': server_time}
        )
    versions = {version.key: version for version in (*page.versions, *winners)}
    return build_sync_response(versions.values(), server_time, page.has_more)


def _store_uploads(
    connection: Connection,
    group: LockedGroup,
    uploads: Sequence[RecordVersion],
    settings: Settings,
    now: int,
) -> list[RecordVersion]:
    """Store the uploads that win, and return the winners over those that lose."""
    stored = records.load_versions(connection, group.id, [upload.key for upload in uploads])
    accepted, winners = merge_uploads(uploads, stored, max(now, group.last_revision + 1))
    if accepted:
        record_count, byte_count = _calculate_usage(group, accepted, stored)
        _check_quota('records', group.record_count, record_count, settings.max_group_records)
        _check_quota('bytes', group.byte_count, byte_count, settings.max_group_bytes)
        records.save_versions(connection, group.id, accepted)
        connection.execute(
            UPDATE_GROUP,
            {
                'group_id': group.id,
                'last_revision': accepted[-1].revision,
                'record_count': record_count,
                'byte_count': byte_count,
            },
        )
    return winners


def _calculate_usage(
    group: LockedGroup, accepted: Sequence[RecordVersion], stored: Mapping[RecordKey, RecordVersion]
) -> tuple[int, int]:
    """Return the group's record count and byte count once `accepted` is stored."""
    replaced = [stored[version.key] for version in accepted if version.key in stored]
    added_bytes = sum(version.byte_count for version in accepted)
    freed_bytes = sum(version.byte_count for version in replaced)
    return (
        group.record_count + len(accepted) - len(replaced),
        group.byte_count + added_bytes - freed_bytes,
    )


def _check_quota(unit: str, previous_usage: int, usage: int, limit: int) -> None:
    # Only growth is rejected, so a group above a lowered limit can still delete records.
    if usage > max(limit, previous_usage):
        raise QuotaExceededError(f'Group would store {usage} {unit}; the limit is {limit}')
