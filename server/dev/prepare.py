"""`python -m dev.prepare` creates, migrates and seeds the development database."""

import sys

import click
from flask import Flask
from flask_migrate import upgrade

from bandstep.config import ConfigurationError
from bandstep.content.loader import load_content
from bandstep.extensions import db
from bandstep.health import check_redis_connection
from dev.app import create_dev_app
from dev.databases import create_database
from dev.environment import DATA_DIRECTORY, read_dev_environment
from dev.seed import seed_school

ADDRESSES = """
Browser preview  http://localhost:8082
API              http://localhost:8000
School console   http://localhost:8000/admin
Metro            http://localhost:8081 (scan the QR code below with a phone)
Test logins      dev/README.md
"""


def prepare_database(app: Flask) -> None:
    """Create app's database if it is missing, migrate it and load the question bank."""
    DATA_DIRECTORY.mkdir(exist_ok=True)
    check_redis_connection(app.config)
    create_database(app.config["SQLALCHEMY_DATABASE_URI"])
    with app.app_context():
        upgrade()
        load_content()
        db.session.commit()


def main() -> None:
    try:
        app = create_dev_app(read_dev_environment(), ai_client=None)
        prepare_database(app)
    except ConfigurationError as error:
        sys.exit(f"{error} Development settings are in server/.env.")
    with app.app_context():
        seed_school()
    click.echo(ADDRESSES)


if __name__ == "__main__":
    main()
