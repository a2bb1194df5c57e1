from flask import Flask

import bandstep.admin.administrators.models  # noqa: F401


def init_console(app: Flask) -> None:
    """Register the console's pages and the `flask school` commands on app."""
