"""Queries on the records table. Each uses an index, so its cost is independent of group size."""

from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

from sqlalchemy import Connection, Insert, bindparam, select

from paytide_server.config import Settings
from paytide_server.database import create_upsert
from paytide_server.models import Record
from paytide_server.services.merge import RecordKey, RecordVersion

SELECT_VERSIONS = select(
    Record.table_name,
    Record.record_id,
    Record.updated_at,
    Record.data,
    Record.byte_count,
    Record.revision,
).where(Record.group_id == bindparam('group_id'))

# Two IN lists, because SQLite scans the whole group for a row-value IN.
SELECT_BY_KEYS = SELECT_VERSIONS.where(
    Record.record_id.in_(bindparam('record_ids')), Record.table_name.in_(bindparam('table_names'))
)

SELECT_PAGE = (
    SELECT_VERSIONS.where(Record.revision > bindparam('since'))
    .order_by(Record.revision)
    .limit(bindparam('row_limit'))
)


class Page(NamedTuple):
    versions: list[RecordVersion]
    has_more: bool


def load_versions(
    connection: Connection, group_id: str, keys: Sequence[RecordKey]
) -> dict[RecordKey, RecordVersion]:
    """Return a mapping that includes the stored version of each of `keys` that exists."""
    parameters = {
        'group_id': group_id,
        'table_names': list({table_name for table_name, _ in keys}),
        'record_ids': list({record_id for _, record_id in keys}),
    }
    versions = (RecordVersion(*row) for row in connection.execute(SELECT_BY_KEYS, parameters))
    return {version.key: version for version in versions}


def save_versions(connection: Connection, group_id: str, versions: Sequence[RecordVersion]) -> None:
    connection.execute(
        _build_record_upsert(connection.dialect.name),
        [{'group_id': group_id, **version._asdict()} for version in versions],
    )


def load_page(connection: Connection, group_id: str, since: int, settings: Settings) -> Page:
    """Return the versions after revision `since`, up to the row and byte limits of a page."""
    parameters = {'group_id': group_id, 'since': since, 'row_limit': settings.max_page_rows + 1}
    versions: list[RecordVersion] = []
    byte_count = 0
    with connection.execute(SELECT_PAGE, parameters) as rows:
        for row in rows:
            version = RecordVersion(*row)
            byte_count += version.byte_count
            is_full = (
                len(versions) == settings.max_page_rows or byte_count > settings.max_page_bytes
            )
            # The first row is always included, so that the cursor advances.
            if is_full and versions:
                return Page(versions, has_more=True)
            versions.append(version)
    return Page(versions, has_more=False)


@cache
def _build_record_upsert(dialect_name: str) -> Insert:
    # Cached because building the statement costs more than executing it, under the group's lock.
    statement = create_upsert(dialect_name, Record)
    updated_columns = ('updated_at', 'data', 'byte_count', 'revision')
    return statement.on_conflict_do_update(
        index_elements=[Record.group_id, Record.record_id, Record.table_name],
        set_={name: statement.excluded[name] for name in updated_columns},
    )
