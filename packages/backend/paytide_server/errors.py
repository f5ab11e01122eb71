"""Errors that map to an HTTP status and an error code."""

from paytide_server.schemas import ErrorCode


class ApiError(Exception):
    status: int = 500
    code: ErrorCode = 'internal_error'

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.message = message
        self.field: str | None = None
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status = 401
    code = 'unauthorized'

    def __init__(self, message: str = 'syncKey is missing, malformed or unknown') -> None:
        super().__init__(message)
        self.headers['WWW-Authenticate'] = 'Bearer'


class CursorAheadError(ApiError):
    status = 409
    code = 'cursor_ahead'


class PayloadTooLargeError(ApiError):
    status = 413
    code = 'payload_too_large'


class QuotaExceededError(ApiError):
    status = 413
    code = 'quota_exceeded'


class InvalidRequestError(ApiError):
    status = 422
    code = 'invalid_request'

    def __init__(self, message: str, field: str | None = None) -> None:
        super().__init__(f'{field}: {message}' if field else message)
        self.field = field


class NewerSchemaError(ApiError):
    status = 426
    code = 'newer_schema'


class RateLimitedError(ApiError):
    status = 429
    code = 'rate_limited'

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.headers['Retry-After'] = str(retry_after_seconds)


class DatabaseUnavailableError(ApiError):
    status = 503
    code = 'database_unavailable'
