"""Queries on the records table. Each uses an index, so its cost is independent of group size."""

from collections.abc import Sequence
from functools import cache

from sqlalchemy import Connection, Insert, bindparam, func, or_, select

from paytide_server.database import create_upsert
from paytide_server.models import Record
from paytide_server.services.merge import RecordKey, RecordVersion

SELECT_VERSIONS = select(
    Record.table_name,
    Record.record_id,
    Record.updated_at,
    Record.data,
    Record.proof,
    Record.byte_count,
    Record.revision,
).where(Record.group_id == bindparam('group_id'))

# Two IN lists, because SQLite scans the whole group for a row-value IN.
SELECT_BY_KEYS = SELECT_VERSIONS.where(
    Record.record_id.in_(bindparam('record_ids')), Record.table_name.in_(bindparam('table_names'))
)

# The page's end is computed from sizes alone, so that no `data` beyond it is read.
ROW_SIZES = (
    select(Record.revision, Record.byte_count)
    .where(Record.group_id == bindparam('group_id'), Record.revision > bindparam('since'))
    .order_by(Record.revision)
    .limit(bindparam('max_rows'))
    .subquery()
)
RUNNING_SIZES = select(
    ROW_SIZES.c.revision,
    func.row_number().over(order_by=ROW_SIZES.c.revision).label('row_number'),
    func.sum(ROW_SIZES.c.byte_count).over(order_by=ROW_SIZES.c.revision).label('total_bytes'),
).subquery()
LAST_PAGE_REVISION = (
    select(func.max(RUNNING_SIZES.c.revision))
    .where(
        or_(RUNNING_SIZES.c.row_number == 1, RUNNING_SIZES.c.total_bytes <= bindparam('max_bytes'))
    )
    .scalar_subquery()
)
SELECT_PAGE = SELECT_VERSIONS.where(
    Record.revision > bindparam('since'), Record.revision <= LAST_PAGE_REVISION
).order_by(Record.revision)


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


def load_page(
    connection: Connection, group_id: str, since: int, max_rows: int, max_bytes: int
) -> list[RecordVersion]:
    """Return the versions after revision `since` that fit the limits, and always the first."""
    parameters = {
        'group_id': group_id,
        'since': since,
        'max_rows': max_rows,
        'max_bytes': max_bytes,
    }
    return [RecordVersion(*row) for row in connection.execute(SELECT_PAGE, parameters)]


@cache
def _build_record_upsert(dialect_name: str) -> Insert:
    # Cached because building the statement costs more than executing it, under the group's lock.
    statement = create_upsert(dialect_name, Record)
    updated_columns = ('updated_at', 'data', 'proof', 'byte_count', 'revision')
    return statement.on_conflict_do_update(
        index_elements=[Record.group_id, Record.record_id, Record.table_name],
        set_={name: statement.excluded[name] for name in updated_columns},
    )
