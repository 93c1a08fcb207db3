"""Tells a client the API's version, and refuses an app that is too old to work."""

from flask import Flask, Response, request

from tepore.errors import ErrorCode, RequestError

API_VERSION_HEADER = "Tepore-Api-Version"

# Increment it in each release that adds a route or a request field.
API_VERSION = 2
# Raise it only when an app built for an earlier version would show or do something wrong.
MIN_APP_API_VERSION = 2


def register_version_check(app: Flask) -> None:
    app.before_request(_refuse_outdated_app)
    app.after_request(_add_version_header)


def _refuse_outdated_app() -> None:
    """Serve a request without the header, as from a script, a probe or release 1.0.0 of the app."""
    version = request.headers.get(API_VERSION_HEADER, default=API_VERSION, type=int)
    if version < MIN_APP_API_VERSION:
        raise RequestError(
            ErrorCode.APP_OUTDATED,
            f"{API_VERSION_HEADER} is {version}; the minimum is {MIN_APP_API_VERSION}.",
        )


def _add_version_header(response: Response) -> Response:
    response.headers[API_VERSION_HEADER] = API_VERSION
    return response
