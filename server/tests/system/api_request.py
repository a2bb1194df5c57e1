"""A request to the API, and the operation in openapi.json that it reaches."""

from dataclasses import dataclass, field
from io import BytesIO

from flask import current_app

from bandstep.schemas import convert_to_camel_case
from bandstep.schools.models import Role
from tests.support.clients import IsolatedClient, build_bearer_header, issue_tokens


@dataclass(frozen=True)
class ApiRequest:
    """roles are those that the route's guard accepts."""

    roles: tuple[Role, ...]
    method: str
    path: str
    body: dict | None = None
    query: dict = field(default_factory=dict)
    file_bytes: bytes | None = field(default=None, repr=False)
    token_name: str = "access_token"

    @property
    def operation_id(self):
        return get_operation_id(self._match_route()[0])

    @property
    def path_parameters(self):
        return self._match_route()[1]

    @property
    def arguments(self):
        return self.query | (self.body or {})

    @property
    def label(self):
        return " ".join([self.operation_id, *self.arguments])

    def send_as(self, user):
        """Send the request in a new session of user, or with no token if user is None."""
        headers = build_bearer_header(getattr(issue_tokens(user), self.token_name)) if user else {}
        return IsolatedClient(current_app._get_current_object()).open(
            self.path,
            method=self.method,
            headers=headers,
            query_string=self.query,
            json=self.body,
            data={"file": (BytesIO(self.file_bytes), "answer.m4a")} if self.file_bytes else None,
            buffered=True,
        )

    def _match_route(self):
        return current_app.url_map.bind("localhost").match(self.path, self.method)


def get_operation_id(endpoint):
    return convert_to_camel_case(endpoint.rpartition(".")[2])
