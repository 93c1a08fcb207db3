"""Carries Socket.IO's events between the server's processes, over Redis pub/sub."""

import time
from collections.abc import Iterator
from typing import Any

import orjson
import redis
from socketio import PubSubManager

from tepore.gateways.redis_monitor import (
    RECONNECT_INTERVAL_SECONDS,
    RedisMonitor,
    create_redis_client,
)


class LiveEventBus(PubSubManager):  # type: ignore[misc]  # python-socketio has no type annotations.
    """Drops events while Redis is unavailable, and resumes as soon as it answers.

    Socket.IO's RedisManager waits two timeouts for each event, and up to 60 s between reconnects.
    """

    name = "redis"

    def __init__(self, url: str, channel: str) -> None:
        super().__init__(channel=channel)
        self._client = create_redis_client(url)
        self._monitor = RedisMonitor(self._client)

    def _publish(self, data: dict[str, Any]) -> None:
        if not self._monitor.is_available():
            return
        try:
            self._client.publish(self.channel, orjson.dumps(data))
        except redis.RedisError as error:
            self._monitor.report_failure(error)

    def _listen(self) -> Iterator[bytes]:
        while True:
            try:
                with self._client.pubsub(ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self.channel)
                    for message in subscription.listen():  # type: ignore[no-untyped-call]
                        yield message["data"]
            except redis.RedisError as error:
                self._monitor.report_failure(error)
                time.sleep(RECONNECT_INTERVAL_SECONDS)
