"""The server's only source of wall-clock time."""

import time


def get_current_time() -> int:
    """Return milliseconds since the Unix epoch."""
    return time.time_ns() // 1_000_000
