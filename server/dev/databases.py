"""Creates and drops development and test databases."""

from sqlalchemy import URL, Connection, NullPool, create_engine, text
from sqlalchemy.exc import ProgrammingError

from bandstep.config import ConfigurationError
from bandstep.database import check_database_connection


def has_database(url: URL) -> bool:
    """Return whether the database that url names exists."""
    with _connect_to_server(url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        return bool(connection.scalar(query, {"name": url.database}))


def create_database(url: URL, template_name: str = "template0") -> None:
    """Create the database that url names as a copy of template_name, unless it exists."""
    if has_database(url):
        return
    with _connect_to_server(url) as connection:
        name = _quote_database_name(connection, url)
        template = _quote_database_name(connection, url.set(database=template_name))
        try:
            connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE {template}"))
        except ProgrammingError as error:
            raise ConfigurationError(
                f"The role in DATABASE_URL cannot create the database {name}. "
                "Run `ALTER ROLE <role> CREATEDB` as a superuser."
            ) from error


def drop_database(url: URL) -> None:
    """Drop the database that url names, closing its connections."""
    with _connect_to_server(url) as connection:
        name = _quote_database_name(connection, url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def _connect_to_server(url: URL) -> Connection:
    maintenance_url = url.set(database="postgres")
    check_database_connection(maintenance_url)
    engine = create_engine(maintenance_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    return engine.connect()


def _quote_database_name(connection: Connection, url: URL) -> str:
    return connection.dialect.identifier_preparer.quote_identifier(str(url.database))
