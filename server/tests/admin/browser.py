"""A test client that uses the console as a browser does."""

import re
from io import BytesIO

from flask import current_app
from markupsafe import Markup
from sqlalchemy import select

from bandstep.admin.batches.models import Batch
from bandstep.extensions import db
from dev.factories.rosters import run_batch
from dev.factories.schools import PASSWORD
from tests.support.clients import IsolatedClient


class ConsoleBrowser(IsolatedClient):
    def __init__(self):
        super().__init__(current_app._get_current_object())
        self._csrf_token = None

    def submit(self, path, **fields):
        """Post a form with its CSRF token, follow redirects, and expire the test's records."""
        db.session.commit()
        data = {"csrf_token": self._get_csrf_token(), **fields}
        response = self.post(path, data=data, follow_redirects=True)
        db.session.expire_all()
        return response

    def sign_in(self, administrator, **overrides):
        credentials = {
            "school_code": administrator.school.code,
            "username": administrator.username,
            "password": PASSWORD,
        }
        response = self.submit("/admin/sign-in", **credentials | overrides)
        self._csrf_token = None
        return response

    def is_signed_in(self):
        return self.get("/admin/").status_code == 200

    def read_page(self, path):
        return read_text(self.get(path, follow_redirects=True))

    def upload_roster(self, file_bytes, filename="roster.csv"):
        """Upload a file, let the worker read it, and return the page that then shows."""
        return self.wait_for_worker(
            self.submit("/admin/roster", file=(BytesIO(file_bytes), filename))
        )

    def wait_for_worker(self, progress_page):
        for batch in db.session.scalars(select(Batch)).all():
            run_batch(batch)
        return self.get(progress_page.request.path, follow_redirects=True)

    def open_slips(self, batch_page):
        """Return the passwords on a finished batch's slips, by username."""
        text = read_text(self.submit(f"{batch_page.request.path}/slips"))
        return dict(re.findall(r"Username (\S+) Password (\S+)", text))

    def _get_csrf_token(self):
        if self._csrf_token is None:
            page = self.get("/admin/password", follow_redirects=True)
            self._csrf_token = re.search(r'name="csrf_token" value="(.+?)"', page.text)[1]
        return self._csrf_token


def open_console(administrator):
    browser = ConsoleBrowser()
    browser.sign_in(administrator)
    return browser


def read_text(response):
    """Return the text of an HTML response, with a space between elements."""
    return Markup(response.text.replace("<", " <")).striptags()


def sign_in_to_app(school, username, password):
    """Return the status of a sign-in to the app."""
    credentials = {"schoolCode": school.code, "username": username, "password": password}
    return ConsoleBrowser().post("/auth/login", json=credentials).status_code
