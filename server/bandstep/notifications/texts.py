"""The mails' translation domain, and the text that every mail shares."""

from dataclasses import dataclass
from pathlib import Path

from flask_babel import Domain

from bandstep.schools.models import User

_domain = Domain([str(Path(__file__).parent / "translations")])
gettext = _domain.gettext
lazy_gettext = _domain.lazy_gettext
ngettext = _domain.ngettext


@dataclass(frozen=True)
class MailContent:
    """subject holds no text from a user. Each paragraph is a list of lines."""

    subject: str
    paragraphs: list[list[str]]


def format_body(recipient: User, content: MailContent) -> str:
    """Return content's paragraphs between a greeting and a footer, in the current locale."""
    greeting = [gettext("Hello %(name)s,", name=recipient.display_name)]
    footer = [
        f"Bandstep · {recipient.school.name}",
        gettext("To stop these emails, open Menu → Notifications in the app."),
    ]
    paragraphs = [greeting, *content.paragraphs, footer]
    return "\n\n".join("\n".join(map(_collapse_whitespace, lines)) for lines in paragraphs)


def _collapse_whitespace(line: str) -> str:
    """A line break inside a name must not start a line of its own."""
    return " ".join(line.split())
