"""Create the sync tables"""

import sqlalchemy as sa
from alembic import op

revision = '0001'
down_revision = None


def upgrade() -> None:
    op.create_table(
        'registration_windows',
        sa.Column('address_hash', sa.String(length=64), nullable=False),
        sa.Column('expires_at', sa.BigInteger(), nullable=False),
        sa.Column('attempt_count', sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint('address_hash', name=op.f('pk_registration_windows')),
    )
    with op.batch_alter_table('registration_windows', schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f('ix_registration_windows_expires_at'), ['expires_at'], unique=False
        )

    op.create_table(
        'sync_groups',
        sa.Column('id', sa.String(length=32), nullable=False),
        sa.Column('join_token_hash', sa.String(length=64), nullable=True),
        sa.Column('last_revision', sa.BigInteger(), nullable=False),
        sa.Column('record_count', sa.BigInteger(), nullable=False),
        sa.Column('byte_count', sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint('id', name=op.f('pk_sync_groups')),
        sa.UniqueConstraint('join_token_hash', name=op.f('uq_sync_groups_join_token_hash')),
    )
    op.create_table(
        'devices',
        sa.Column('id', sa.String(length=32), nullable=False),
        sa.Column('group_id', sa.String(length=32), nullable=False),
        sa.Column('name', sa.Text(), nullable=True),
        sa.Column('created_at', sa.BigInteger(), nullable=False),
        sa.Column('last_sync_at', sa.BigInteger(), nullable=True),
        sa.Column('max_cursor', sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ['group_id'], ['sync_groups.id'], name=op.f('fk_devices_group_id'), ondelete='CASCADE'
        ),
        sa.PrimaryKeyConstraint('id', name=op.f('pk_devices')),
    )
    with op.batch_alter_table('devices', schema=None) as batch_op:
        batch_op.create_index(batch_op.f('ix_devices_group_id'), ['group_id'], unique=False)

    op.create_table(
        'records',
        sa.Column('group_id', sa.String(length=32), nullable=False),
        sa.Column('record_id', sa.Text(), nullable=False),
        sa.Column('table_name', sa.Text(), nullable=False),
        sa.Column('updated_at', sa.BigInteger(), nullable=False),
        sa.Column('revision', sa.BigInteger(), nullable=False),
        sa.Column('byte_count', sa.BigInteger(), nullable=False),
        sa.Column('data', sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ['group_id'], ['sync_groups.id'], name=op.f('fk_records_group_id'), ondelete='CASCADE'
        ),
        sa.PrimaryKeyConstraint('group_id', 'record_id', 'table_name', name=op.f('pk_records')),
    )
    with op.batch_alter_table('records', schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f('ix_records_group_id_revision'), ['group_id', 'revision'], unique=True
        )


def downgrade() -> None:
    with op.batch_alter_table('records', schema=None) as batch_op:
        batch_op.drop_index(batch_op.f('ix_records_group_id_revision'))

    op.drop_table('records')
    with op.batch_alter_table('devices', schema=None) as batch_op:
        batch_op.drop_index(batch_op.f('ix_devices_group_id'))

    op.drop_table('devices')
    op.drop_table('sync_groups')
    with op.batch_alter_table('registration_windows', schema=None) as batch_op:
        batch_op.drop_index(batch_op.f('ix_registration_windows_expires_at'))

    op.drop_table('registration_windows')
