"""One sync request: store the uploads and read the next page, in one transaction."""

from collections.abc import Sequence

from sqlalchemy import Connection, bindparam, case, update

from paytide_server.config import Settings
from paytide_server.database import db
from paytide_server.errors import CursorAheadError, NewerSchemaError, PayloadTooLargeError
from paytide_server.models import Device, SyncGroup
from paytide_server.schemas import SyncRequest, SyncResponse
from paytide_server.services import quota, records
from paytide_server.services.groups import LockedGroup, lock_group
from paytide_server.services.merge import MergeResult, RecordVersion, count_bytes, merge_uploads
from paytide_server.services.serialization import extract_uploads, split_versions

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
        _check_cursor(body.since, group)
        if uploads:
            _check_schema_version(body.schema_version, group)
        is_stored = not body.require_latest or body.since == group.last_revision
        accepted, winners = (
            _store_uploads(connection, group, uploads, body.schema_version, settings, now)
            if uploads and is_stored
            else MergeResult(accepted=[], winners=[])
        )
        last_revision = accepted[-1].revision if accepted else group.last_revision
        max_bytes = settings.max_page_bytes - count_bytes(winners)
        page = (
            records.load_page(connection, group.id, body.since, settings.max_page_rows, max_bytes)
            if body.since < last_revision
            else []
        )
        server_time = page[-1].revision if page else body.since
        connection.execute(
            UPDATE_DEVICE, {'device_id': device_id, 'now': now, 'server_time': server_time}
        )
    versions = {version.key: version for version in (*page, *winners)}
    changes, tombstones = split_versions(versions.values())
    return SyncResponse(
        server_time=server_time,
        changes=changes,
        tombstones=tombstones,
        has_more=server_time < last_revision,
        is_stored=is_stored,
        current_time=now,
    )


def _store_uploads(
    connection: Connection,
    group: LockedGroup,
    uploads: Sequence[RecordVersion],
    schema_version: int,
    settings: Settings,
    now: int,
) -> MergeResult:
    """Merge `uploads` into the group, and store those that win."""
    stored = records.load_versions(connection, group.id, [upload.key for upload in uploads])
    result = merge_uploads(uploads, stored, max(now, group.last_revision + 1))
    _check_winner_size(result.winners, settings.max_page_bytes)
    if result.accepted:
        previous_usage = quota.Usage(group.record_count, group.byte_count)
        usage = quota.calculate_usage(previous_usage, result.accepted, stored)
        quota.check_quota(previous_usage, usage, result.accepted, settings)
        records.save_versions(connection, group.id, result.accepted)
        connection.execute(
            UPDATE_GROUP,
            {
                'group_id': group.id,
                'last_revision': result.accepted[-1].revision,
                'schema_version': schema_version,
                **usage._asdict(),
            },
        )
    return result


def _check_cursor(since: int, group: LockedGroup) -> None:
    # Compared per device: after a restore, other devices' uploads advance the group's revision
    # past this cursor and would hide the gap.
    if since > group.device_max_cursor:
        raise CursorAheadError(
            f'since={since} exceeds the highest serverTime sent to this device; '
            'upload all records again with since=0'
        )


def _check_schema_version(schema_version: int, group: LockedGroup) -> None:
    if schema_version < group.schema_version:
        raise NewerSchemaError(
            f"schemaVersion={schema_version} is below the group's {group.schema_version}"
        )


def _check_winner_size(winners: Sequence[RecordVersion], max_page_bytes: int) -> None:
    # One winner is always returned, because the client cannot split a request of one row.
    byte_count = count_bytes(winners)
    if len(winners) > 1 and byte_count > max_page_bytes:
        raise PayloadTooLargeError(
            f'The winners over {len(winners)} uploads have {byte_count} bytes; '
            f'the limit is {max_page_bytes}'
        )
