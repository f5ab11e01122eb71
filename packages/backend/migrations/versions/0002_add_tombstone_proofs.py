"""Add tombstone proofs"""

import sqlalchemy as sa
from alembic import op

revision = '0002'
down_revision = '0001'


def upgrade() -> None:
    op.add_column('records', sa.Column('proof', sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column('records', 'proof')
