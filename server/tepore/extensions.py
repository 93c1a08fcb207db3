"""Flask extensions, bound to the application by `create_app`."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from tepore.models.base import Base

db = SQLAlchemy(metadata=Base.metadata)
limiter = Limiter(get_remote_address)
mail = Mail()
migrate = Migrate()
socketio = SocketIO()
