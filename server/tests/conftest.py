"""Fixtures on real PostgreSQL and Redis, under names that are unique to the test run."""

import secrets

import flask_migrate
import pytest
from sqlalchemy import select

from dev.stack.addresses import read_addresses
from tepore.app import create_app
from tepore.extensions import db, limiter, mail
from tepore.models import Home, Membership, User
from tepore.services.accounts.sessions import start_session
from tests.support.clients import ApiClient, SignedInClient
from tests.support.clock import FrozenClock, install_frozen_clock
from tests.support.database import create_temporary_database, delete_all_rows

pytest_plugins = [
    "tests.bridge_fixtures",
    "tests.geolocation_fixtures",
    "tests.thermostat_fixtures",
]


@pytest.fixture(scope="session")
def settings():
    run_name = f"tepore_test_{secrets.token_hex(4)}"
    addresses = read_addresses()
    with create_temporary_database(run_name) as database_url:
        yield {
            "DATABASE_URL": database_url,
            "REDIS_URL": addresses.redis_url,
            "REDIS_KEY_PREFIX": run_name,
            "MQTT_URL": addresses.mqtt_url,
            "MQTT_TOPIC_PREFIX": run_name,
            "PUBLIC_URL": "https://heat.example.com",
            "SMTP_URL": "smtp://localhost",
            "MAIL_SENDER": "Tepore <hello@example.com>",
            "SECRET_KEY": secrets.token_hex(32),
            "TRUSTED_PROXY_COUNT": "1",
        }


@pytest.fixture(scope="session")
def migrated_app(settings):
    # TESTING makes Flask-Mail open no connection. Socket.IO's test client needs no message queue.
    app = create_app({**settings, "TESTING": True, "SOCKETIO_MESSAGE_QUEUE": None})
    app.test_client_class = ApiClient
    with app.app_context():
        flask_migrate.upgrade()
        install_frozen_clock(db.engine)
    return app


@pytest.fixture
def app(migrated_app, clock):
    """The application, with its context pushed, empty tables and a frozen clock."""
    with migrated_app.app_context():
        yield migrated_app
    with migrated_app.app_context():
        delete_all_rows()
        limiter.reset()
    migrated_app.extensions.pop("push_senders", None)


@pytest.fixture
def clock(migrated_app):
    with migrated_app.app_context():
        return FrozenClock(db.engine)


@pytest.fixture
def sent_mail(app):
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def sign_in(app, clock):
    """Return a function that starts a new session for an address and returns its client."""

    def create_signed_in_client(email):
        user = db.session.scalar(select(User).filter_by(email=email))
        session = start_session(user or User(email=email, created_at=clock.now), clock.now)
        db.session.commit()
        return SignedInClient(app, session)

    return create_signed_in_client


@pytest.fixture
def anonymous(app):
    return app.test_client()


@pytest.fixture
def stranger(sign_in):
    return sign_in("stranger@example.com")


@pytest.fixture
def owner(sign_in):
    return sign_in("owner@example.com")


@pytest.fixture
def home(owner, clock):
    home = Home(name="Casa", owner_id=owner.user_id, time_zone="Europe/Rome", created_at=clock.now)
    home.memberships.append(Membership(user_id=owner.user_id, created_at=clock.now))
    db.session.add(home)
    db.session.commit()
    return home


@pytest.fixture
def member(sign_in, home, clock):
    member = sign_in("member@example.com")
    home.memberships.append(Membership(user_id=member.user_id, created_at=clock.now))
    db.session.commit()
    return member
