"""The page behind the invite e-mail's button. Mail clients drop a link to the app's own scheme."""

from urllib.parse import urlencode

from flask import Blueprint, abort, current_app, render_template, request

from tepore.localization.catalogs import translate_message
from tepore.localization.languages import Language

APP_JOIN_URL = "tepore://join"

blueprint = Blueprint("join_page", __name__)


@blueprint.get("/join")
def render_join_page() -> str:
    public_url = current_app.config["PUBLIC_URL"] or abort(404)
    language = Language(request.accept_languages.best_match(list(Language), Language.ENGLISH))
    return render_template(
        "mail.html",
        language=language,
        link=f"{APP_JOIN_URL}?{urlencode({'server': public_url})}",
        **translate_message("mail", "join_page", language, server=public_url),
    )
