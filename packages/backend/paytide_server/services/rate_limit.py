"""The registration rate limit, counted in the database so that all hosts share it."""

import hmac
import ipaddress
import math

from sqlalchemy import delete

from paytide_server.config import Settings
from paytide_server.database import create_upsert, db
from paytide_server.errors import RateLimitedError
from paytide_server.models import RegistrationWindow

WINDOW_MILLISECONDS = 60 * 60 * 1000


def count_registration_attempt(address: str, settings: Settings, now: int) -> None:
    """Count one attempt from `address`, and raise RateLimitedError if it exceeds the limit."""
    secret = settings.jwt_secret_key.get_secret_value().encode()
    address_hash = hmac.digest(secret, f'address:{_normalize_address(address)}'.encode(), 'sha256')
    # A separate transaction: holding the expired rows' locks during the upsert could deadlock.
    with db.engine.begin() as connection:
        connection.execute(delete(RegistrationWindow).where(RegistrationWindow.expires_at <= now))
    with db.engine.begin() as connection:
        attempt_count, expires_at = connection.execute(
            create_upsert(connection.dialect.name, RegistrationWindow)
            .values(
                address_hash=address_hash.hex(),
                expires_at=now + WINDOW_MILLISECONDS,
                attempt_count=1,
            )
            .on_conflict_do_update(
                index_elements=[RegistrationWindow.address_hash],
                set_={'attempt_count': RegistrationWindow.attempt_count + 1},
            )
            .returning(RegistrationWindow.attempt_count, RegistrationWindow.expires_at)
        ).one()
    if attempt_count > settings.max_registrations_per_hour:
        raise RateLimitedError(
            f'Registrations from this address exceed {settings.max_registrations_per_hour} '
            'per hour',
            retry_after_seconds=math.ceil((expires_at - now) / 1000),
        )


def _normalize_address(address: str) -> str:
    """Map an IPv6 address to its /64 network, since one subscriber controls all of it."""
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or ipaddress.IPv6Network((int(ipv6_address), 64), False))
