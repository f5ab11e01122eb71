"""Add the group schema version"""

import sqlalchemy as sa
from alembic import op

revision = '0003'
down_revision = '0002'


def upgrade() -> None:
    op.add_column(
        'sync_groups',
        sa.Column('schema_version', sa.BigInteger(), server_default='1', nullable=False),
    )


def downgrade() -> None:
    op.drop_column('sync_groups', 'schema_version')
