"""A group's storage quota."""

from collections.abc import Iterable, Mapping, Sequence
from typing import NamedTuple

from paytide_server.config import Settings
from paytide_server.errors import QuotaExceededError
from paytide_server.services.merge import RecordKey, RecordVersion, count_bytes

# A tombstone can add bytes, through a new id or a proof. This multiple of max_group_bytes applies
# when only tombstones are stored, so that a full group can delete and its size stays bounded.
DELETION_QUOTA_FACTOR = 2


class Usage(NamedTuple):
    record_count: int
    byte_count: int


def calculate_usage(
    previous: Usage, accepted: Sequence[RecordVersion], stored: Mapping[RecordKey, RecordVersion]
) -> Usage:
    """Return the usage once `accepted` replaces its versions in `stored`."""
    replaced = [stored[version.key] for version in accepted if version.key in stored]
    return Usage(
        previous.record_count + _count_records(accepted) - _count_records(replaced),
        previous.byte_count + count_bytes(accepted) - count_bytes(replaced),
    )


def check_quota(
    previous: Usage, usage: Usage, accepted: Sequence[RecordVersion], settings: Settings
) -> None:
    """Raise QuotaExceededError if storing `accepted` grows `previous` to a `usage` over a limit."""
    byte_factor = 1 if _count_records(accepted) else DELETION_QUOTA_FACTOR
    _check_limit('records', previous.record_count, usage.record_count, settings.max_group_records)
    _check_limit(
        'bytes', previous.byte_count, usage.byte_count, settings.max_group_bytes * byte_factor
    )


def _count_records(versions: Iterable[RecordVersion]) -> int:
    return sum(not version.is_tombstone for version in versions)


def _check_limit(unit: str, previous_count: int, count: int, limit: int) -> None:
    # Only growth is rejected, so a group above a lowered limit can still edit and delete records.
    if count > max(limit, previous_count):
        raise QuotaExceededError(f'Group would store {count} {unit}; the limit is {limit}')
