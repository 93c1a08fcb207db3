"""The blueprint class on which every route is declared."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any, Literal, NoReturn, TypeVar

from flask import Request
from flask_limiter import RouteLimit
from flask_smorest import Blueprint
from marshmallow import RAISE, Schema, ValidationError
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import RequestEntityTooLarge

from tepore.api.access import authenticate_request
from tepore.api.rate_limits import limit_requests_per_user
from tepore.errors import ErrorCode, RequestError
from tepore.limits import MAX_BODY_BYTES
from tepore.schemas.base import convert_to_camel_case
from tepore.services.transaction import use_autocommit

View = TypeVar("View", bound=Callable[..., object])


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        """Refuse a missing or malformed body, which webargs would read as `{}` or answer 500."""
        # Werkzeug refuses a Content-Length over the limit, but silently truncates a chunked body.
        if req.content_length is None and len(req.get_data()) >= MAX_BODY_BYTES:
            raise RequestEntityTooLarge
        try:
            return req.get_json()
        except RecursionError as error:
            raise RequestError(ErrorCode.BAD_REQUEST, "The body is nested too deeply.") from error

    def handle_error(self, error: ValidationError, *_args: Any, **_kwargs: Any) -> NoReturn:
        """Raise `error` without the location ("json", "query") under which webargs nests it."""
        (messages,) = error.messages_dict.values()
        raise ValidationError(messages) from error


def _run_after(step: Callable[[], None], handler: Callable[..., object]) -> Callable[..., object]:
    @wraps(handler)
    def run_handler(**arguments: object) -> object:
        step()
        return handler(**arguments)

    return run_handler


class ApiBlueprint(Blueprint):  # type: ignore[misc]  # flask-smorest has no type annotations.
    ARGUMENTS_PARSER = RequestParser()

    def declare_route(
        self,
        method: Literal["GET", "POST", "PUT", "PATCH", "DELETE"],
        rule: str,
        *,
        body: type[Schema] | None = None,
        query: type[Schema] | None = None,
        response: type[Schema] | Schema | None = None,
        status: HTTPStatus | None = None,
        public: bool = False,
        autocommit: bool = False,
        rate_limit: RouteLimit = limit_requests_per_user,
        openapi: dict[str, Any] | None = None,
    ) -> Callable[[View], View]:
        """Declare a route. Unless `public`, it needs a session and counts against `rate_limit`.

        The view receives the path parameters, `body` and `query` as keyword arguments, and its
        result is dumped with `response`. `status` defaults to 200, or to 204 without `response`.
        A view that only reads, and takes no lock, can save round trips with `autocommit`.
        The view's name in camelCase is the operation id; `openapi` is merged into the operation.
        """
        default_status = HTTPStatus.OK if response else HTTPStatus.NO_CONTENT

        def register_view(view: View) -> View:
            # Each wrapper runs before those applied earlier: session, rate limit, parsing, view.
            handler = self.response((status or default_status).value, response)(view)
            if body:
                handler = self.arguments(body, arg_name="body", unknown=RAISE)(handler)
            if query:
                handler = self.arguments(query, arg_name="query", location="query")(handler)
            if public:
                handler = self.doc(security=[])(handler)
            else:
                handler = _run_after(authenticate_request, rate_limit(handler))
            if autocommit:
                handler = _run_after(use_autocommit, handler)
            handler = self.doc(operationId=convert_to_camel_case(view.__name__), **openapi or {})(
                handler
            )
            self.route(rule, methods=[method])(handler)
            return view

        return register_view
