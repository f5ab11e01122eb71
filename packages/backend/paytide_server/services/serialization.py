"""Conversion between the sync bodies and record versions."""

import json
from collections.abc import Iterable

from paytide_server.config import Settings
from paytide_server.errors import InvalidRequestError, PayloadTooLargeError
from paytide_server.schemas import Change, SyncRequest, Tombstone, encode_json
from paytide_server.services.merge import RecordVersion

# An upper bound on the JSON around a row's table, id, and data or proof.
ROW_OVERHEAD_BYTES = 64


def extract_uploads(body: SyncRequest, settings: Settings) -> list[RecordVersion]:
    """Return the changes and then the tombstones of `body`, after checking the size limits."""
    row_count = len(body.changes) + len(body.tombstones)
    if row_count > settings.max_request_rows:
        raise PayloadTooLargeError(
            f'Request has {row_count} rows; the limit is {settings.max_request_rows}'
        )
    uploads = []
    for index, change in enumerate(body.changes):
        data = encode_json(change.data)
        if len(data) > settings.max_data_bytes:
            raise InvalidRequestError(
                f'size is {len(data)} bytes; the limit is {settings.max_data_bytes}',
                f'changes.{index}.data',
            )
        uploads.append(_create_version(change, change.updated_at, data=data))
    uploads.extend(_create_version(row, row.deleted_at, proof=row.proof) for row in body.tombstones)
    return uploads


def split_versions(versions: Iterable[RecordVersion]) -> tuple[list[Change], list[Tombstone]]:
    """Return `versions` as the changes and the tombstones of a response."""
    changes = []
    tombstones = []
    for table, record_id, updated_at, data, proof, *_ in versions:
        if data is None:
            tombstones.append(
                Tombstone(table=table, id=record_id, deleted_at=updated_at, proof=proof)
            )
        else:
            # Stored rows were validated on upload.
            changes.append(
                Change.model_construct(
                    table=table, id=record_id, updated_at=updated_at, data=json.loads(data)
                )
            )
    return changes, tombstones


def _create_version(
    row: Change | Tombstone, updated_at: int, data: bytes = b'', proof: str | None = None
) -> RecordVersion:
    text_bytes = len(encode_json(row.table + row.id + (proof or '')))
    byte_count = ROW_OVERHEAD_BYTES + text_bytes + len(data)
    return RecordVersion(row.table, row.id, updated_at, data.decode() or None, proof, byte_count)
