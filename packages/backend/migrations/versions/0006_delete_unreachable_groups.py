"""Delete unreachable groups"""

from alembic import op

revision = '0006'
down_revision = '0005'

UNREACHABLE_GROUP_IDS = (
    'SELECT id FROM sync_groups WHERE join_token_hash IS NULL '
    'AND NOT EXISTS (SELECT 1 FROM devices WHERE group_id = sync_groups.id)'
)


def upgrade() -> None:
    # The records are deleted explicitly, because migrations run without SQLite's foreign keys.
    op.execute(f'DELETE FROM records WHERE group_id IN ({UNREACHABLE_GROUP_IDS})')
    op.execute(f'DELETE FROM sync_groups WHERE id IN ({UNREACHABLE_GROUP_IDS})')


def downgrade() -> None:
    """The schema is unchanged, and no client could read the deleted rows."""
