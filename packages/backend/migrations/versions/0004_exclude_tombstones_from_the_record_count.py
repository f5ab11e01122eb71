"""Exclude tombstones from the record count"""

from alembic import op

revision = '0004'
down_revision = '0003'


def upgrade() -> None:
    op.execute(
        'UPDATE sync_groups SET record_count = '
        '(SELECT count(*) FROM records WHERE group_id = sync_groups.id AND data IS NOT NULL)'
    )


def downgrade() -> None:
    op.execute(
        'UPDATE sync_groups SET record_count = '
        '(SELECT count(*) FROM records WHERE group_id = sync_groups.id)'
    )
