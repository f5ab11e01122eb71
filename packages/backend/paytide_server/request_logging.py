"""Request ids and JSON log lines. No header, URL, body or client address is logged."""

import json
import logging
import time
import traceback
import uuid
from datetime import UTC, datetime

from flask import Flask, Response, g, request

logger = logging.getLogger('paytide_server')


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            'time': datetime.fromtimestamp(record.created, UTC).isoformat(timespec='milliseconds'),
            'level': record.levelname,
            'event': record.getMessage(),
            **getattr(record, 'fields', {}),
        }
        if record.exc_info:
            # The exception's message is omitted because it can quote request values.
            _, error, error_traceback = record.exc_info
            entry['exception'] = type(error).__name__
            entry['stack'] = [
                f'{frame.filename}:{frame.lineno} {frame.name}'
                for frame in traceback.extract_tb(error_traceback)
            ]
        return json.dumps(entry)


def init_request_logging(app: Flask, log_level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logger.handlers = [handler]
    logger.propagate = False
    logger.setLevel(log_level)
    app.before_request(_start_request)
    app.after_request(_finish_request)


def _start_request() -> None:
    g.request_id = uuid.uuid4().hex
    g.start_time = time.perf_counter()


def _finish_request(response: Response) -> Response:
    response.headers['X-Request-ID'] = g.request_id
    fields = {
        'requestId': g.request_id,
        'method': request.method,
        'route': request.url_rule.rule if request.url_rule else None,
        'status': response.status_code,
        'errorCode': g.get('error_code'),
        'durationMs': round((time.perf_counter() - g.start_time) * 1000, 1),
    }
    logger.info('request', extra={'fields': fields})
    return response
