from flask import Flask


def init_console(app: Flask) -> None:
    """Register the console's pages and the `flask school` commands on app."""
