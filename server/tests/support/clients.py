from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app
from flask.testing import FlaskClient

from tepore.extensions import db, socketio
from tepore.services.accounts.tokens import create_token


class ApiClient(FlaskClient):
    def open(self, *args, **kwargs):
        """Serve the request in an application context of its own, as production does."""
        # Publishes the test's own writes, and makes its loaded rows reload afterwards.
        db.session.commit()
        with self.application.app_context():
            return super().open(*args, **kwargs)


class SignedInClient(ApiClient):
    def __init__(self, app, session):
        super().__init__(app, app.response_class)
        self.session_id = session.id
        self.user_id = session.user_id
        self.email = session.user.email
        self.token = create_token(session.id)
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.token}"

    def connect_live(self):
        return LiveClient(self.application, {"token": self.token})


class LiveClient:
    def __init__(self, app, auth):
        with app.app_context():
            self.socket = socketio.test_client(app, auth=auth)
        self._packets = []

    def list_events(self, name):
        """Return the payloads of all the events called `name` received so far."""
        self._packets += self.socket.get_received()
        return [packet["args"][0] for packet in self._packets if packet["name"] == name]


def get_error(response):
    return response.status_code, response.json["code"]


def run_concurrently(*functions):
    """Start `functions` at once, each in its own thread and context, and return their results."""
    db.session.commit()
    barrier = Barrier(len(functions))

    def run_function(function, app_context):
        with app_context:
            barrier.wait()
            return function()

    app_contexts = [current_app.app_context() for _ in functions]
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions, app_contexts))
