"""Calls to a service that has stalled or restarted. Each test has an instance of its own."""

from threading import Event, Thread
from unittest.mock import Mock

import pytest
import redis
from sqlalchemy import create_engine, text
from sqlalchemy.exc import OperationalError

from dev.stack.addresses import LOOPBACK_HOST, find_free_port, is_port_open
from dev.stack.child_process import ChildProcess
from dev.stack.polling import wait_until
from tepore.config import REDIS_TIMEOUT_OPTIONS
from tepore.database_timeout import scale_reply_timeout, set_reply_timeout
from tepore.extensions import db, limiter
from tepore.gateways.live_event_bus import LiveEventBus
from tepore.tasks import create_celery
from tepore.tasks.redis_outage import FallbackScheduler


class RedisServer:
    def __init__(self, directory):
        self.port = find_free_port()
        self.url = f"redis://{LOOPBACK_HOST}:{self.port}"
        command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(self.port), "--save", ""]
        self.process = ChildProcess(command, directory, log_path=directory / "redis.log")

    def start_process(self):
        self.process.start()
        wait_until(lambda: is_port_open(self.port), "Redis listens")


@pytest.fixture
def redis_server(tmp_path, monkeypatch):
    monkeypatch.setitem(REDIS_TIMEOUT_OPTIONS, "socket_timeout", 0.2)
    server = RedisServer(tmp_path)
    server.start_process()
    yield server
    server.process.kill()


def test_only_the_first_live_event_waits_for_a_stalled_redis(redis_server, monkeypatch):
    bus = LiveEventBus(redis_server.url, "live")
    publish = Mock(wraps=bus._client.publish)
    monkeypatch.setattr(bus._client, "publish", publish)

    with redis_server.process.stall():
        for _ in range(3):
            bus._publish({})

    assert publish.call_count == 1


def test_live_events_resume_after_a_restart_of_redis(redis_server):
    sender, receiver = (LiveEventBus(redis_server.url, "live") for _ in range(2))
    redis_server.process.kill()
    listener = Thread(target=next, args=[receiver._listen()], daemon=True)
    listener.start()
    sender._publish({})

    redis_server.start_process()

    def has_received_event():
        sender._publish({})
        return not listener.is_alive()

    assert wait_until(has_received_event, "an event arrives", timeout_seconds=20)


def test_request_succeeds_if_another_has_just_found_redis_unavailable(owner, monkeypatch):
    def fail_after_concurrent_request(*_arguments, **_options):
        monkeypatch.setattr(limiter, "_storage_dead", True)
        raise redis.TimeoutError

    monkeypatch.setattr(limiter.limiter, "hit", fail_after_concurrent_request)

    assert owner.get("/account").status_code == 200


def test_beat_runs_a_task_that_it_cannot_queue(app, redis_server, monkeypatch):
    monkeypatch.setitem(app.config, "REDIS_URL", redis_server.url)
    celery, has_run = create_celery(app), Event()

    @celery.task(shared=False)
    def record_run():
        has_run.set()

    celery.add_periodic_task(1, record_run.s(), name="probe")
    scheduler = FallbackScheduler(celery)

    with redis_server.process.stall():
        scheduler.apply_entry(scheduler.schedule["probe"])

    assert has_run.wait(timeout=20)


@pytest.fixture
def bounded_engine(app):
    engine = create_engine(db.engine.url)
    engine.connect().close()
    engine.dispose()
    set_reply_timeout(engine, 2)
    yield engine
    engine.dispose()


def test_statement_without_a_reply_times_out(bounded_engine):
    with bounded_engine.connect() as connection, pytest.raises(OperationalError, match="timeout"):
        connection.execute(text("SELECT pg_sleep(10)"))


def test_scaled_timeout_applies_only_inside_its_block(bounded_engine):
    with bounded_engine.connect() as connection:
        with scale_reply_timeout(connection, 20):
            connection.execute(text("SELECT pg_sleep(2.5)"))

        with pytest.raises(OperationalError, match="timeout"):
            connection.execute(text("SELECT pg_sleep(10)"))


def test_pool_replaces_a_connection_that_timed_out(bounded_engine):
    with bounded_engine.connect() as connection, pytest.raises(OperationalError):
        connection.execute(text("SELECT pg_sleep(10)"))

    with bounded_engine.connect() as connection:
        assert connection.scalar(text("SELECT 1")) == 1
