"""A circuit breaker for Redis, so that an outage costs a process one timeout, not one per call."""

import logging
import time
from threading import Lock, Thread

import redis

from tepore.config import REDIS_TIMEOUT_OPTIONS

logger = logging.getLogger(__name__)

RECONNECT_INTERVAL_SECONDS = 0.5


def create_redis_client(url: str) -> redis.Redis:
    """Create a client that connects on first use, and whose calls time out."""
    return redis.Redis.from_url(url, **REDIS_TIMEOUT_OPTIONS)


def ping_redis(client: redis.Redis) -> bool:
    try:
        return bool(client.ping())
    except redis.RedisError:
        return False


class RedisMonitor:
    """Unavailable from `report_failure` until Redis answers a ping from a background thread."""

    def __init__(self, client: redis.Redis) -> None:
        self._client = client
        self._outage_lock = Lock()

    def is_available(self) -> bool:
        return not self._outage_lock.locked()

    def report_failure(self, error: Exception) -> None:
        if self._outage_lock.acquire(blocking=False):
            logger.error("Redis is unavailable: %s", error)
            Thread(target=self._wait_for_recovery, daemon=True).start()

    def _wait_for_recovery(self) -> None:
        while not ping_redis(self._client):
            time.sleep(RECONNECT_INTERVAL_SECONDS)
        logger.info("Redis is available again")
        self._outage_lock.release()
