"""Gunicorn settings for the API. WEB_CONCURRENCY sets the number of workers."""

from tepore.garbage_collection import tune_garbage_collector
from tepore.log_config import build_log_config

wsgi_app = "tepore.app:create_app()"
bind = "0.0.0.0:8000"
logconfig_dict = build_log_config("WARNING")

# Do not add preload_app: psycopg blocks the event loop if it is imported before gevent patches.
worker_class = "gevent"

# Each phone on /live holds a connection, and a worker at this limit stops accepting new ones.
worker_connections = 5000

# Longer than a reverse proxy keeps an idle connection, so it never reuses one that is closing.
keepalive = 130

# Sockets on /live never finish by themselves, so a shutdown always waits this long.
graceful_timeout = 3

# Its default path is shared by every instance that one user runs.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    tune_garbage_collector()
