"""Add the last disconnect time"""

import sqlalchemy as sa
from alembic import op

from paytide_server import clock

revision = '0005'
down_revision = '0004'


def upgrade() -> None:
    op.add_column(
        'sync_groups',
        sa.Column('last_disconnect_at', sa.BigInteger(), server_default='0', nullable=False),
    )
    # Earlier disconnects were not recorded, so any group may have had one just now.
    op.execute(f'UPDATE sync_groups SET last_disconnect_at = {clock.get_current_time()}')


def downgrade() -> None:
    op.drop_column('sync_groups', 'last_disconnect_at')
