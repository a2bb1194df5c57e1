"""The mail transport."""

from flask import Flask
from flask_mail import Mail


def init_mail(app: Flask) -> None:
    """Attach Flask-Mail to app."""
    Mail(app)
