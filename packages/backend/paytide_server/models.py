"""Database tables. Times and revisions are milliseconds since the Unix epoch."""

from sqlalchemy import BigInteger, ForeignKey, Index, MetaData, String, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    # Alembic's batch mode can alter only named constraints.
    metadata = MetaData(
        naming_convention={
            'pk': 'pk_%(table_name)s',
            'fk': 'fk_%(table_name)s_%(column_0_name)s',
            'uq': 'uq_%(table_name)s_%(column_0_name)s',
            'ix': 'ix_%(table_name)s_%(column_0_N_name)s',
        }
    )


class SyncGroup(Base):
    """The devices and records that share one sync code. Its row is the group's write lock."""

    __tablename__ = 'sync_groups'

    id: Mapped[str] = mapped_column(String(32), primary_key=True)
    join_token_hash: Mapped[str | None] = mapped_column(String(64), unique=True)
    last_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # Tombstones are included in byte_count, but not in record_count.
    record_count: Mapped[int] = mapped_column(BigInteger, default=0)
    byte_count: Mapped[int] = mapped_column(BigInteger, default=0)
    # The highest schemaVersion of a request that stored a row.
    schema_version: Mapped[int] = mapped_column(BigInteger, server_default='1')
    # The time of the last device deletion, which also deletes that device's last_sync_at.
    last_disconnect_at: Mapped[int] = mapped_column(BigInteger, server_default='0')


class Device(Base):
    __tablename__ = 'devices'

    id: Mapped[str] = mapped_column(String(32), primary_key=True)
    group_id: Mapped[str] = mapped_column(ForeignKey(SyncGroup.id, ondelete='CASCADE'), index=True)
    name: Mapped[str | None] = mapped_column(Text)
    created_at: Mapped[int] = mapped_column(BigInteger)
    last_sync_at: Mapped[int | None] = mapped_column(BigInteger)
    # The highest serverTime sent to this device; a greater `since` implies a database restore.
    max_cursor: Mapped[int] = mapped_column(BigInteger, default=0)


class Record(Base):
    """The winning version of a record. A tombstone has NULL `data`, and may have a `proof`."""

    __tablename__ = 'records'
    __table_args__ = (Index(None, 'group_id', 'revision', unique=True),)

    group_id: Mapped[str] = mapped_column(
        ForeignKey(SyncGroup.id, ondelete='CASCADE'), primary_key=True
    )
    record_id: Mapped[str] = mapped_column(Text, primary_key=True)
    table_name: Mapped[str] = mapped_column(Text, primary_key=True)
    updated_at: Mapped[int] = mapped_column(BigInteger)
    revision: Mapped[int] = mapped_column(BigInteger)
    byte_count: Mapped[int] = mapped_column(BigInteger)
    data: Mapped[str | None] = mapped_column(Text)
    proof: Mapped[str | None] = mapped_column(Text)


class RegistrationWindow(Base):
    """Registration attempts from one client address in its current rate-limit window."""

    __tablename__ = 'registration_windows'

    address_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    expires_at: Mapped[int] = mapped_column(BigInteger, index=True)
    attempt_count: Mapped[int] = mapped_column(BigInteger)
