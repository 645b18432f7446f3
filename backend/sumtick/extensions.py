"""Flask extension instances, bound to the app in `create_app`."""

from flask_mail import Mail
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy

from sumtick.models.base import Base

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
mail = Mail()
migrate = Migrate()
