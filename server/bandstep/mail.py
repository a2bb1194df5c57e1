"""The mail transport."""

import smtplib
import ssl
from contextlib import suppress

from flask import Flask, current_app
from flask_mail import BadHeaderError, Connection, Mail, Message

DEFAULT_TIMEOUT_SECONDS = 20
MIN_PERMANENT_REPLY_CODE = 500


class MailRelayError(Exception):
    """The relay is unreachable, or refuses the login or the sender. It accepted nothing."""


class MailDeliveryError(Exception):
    """One message failed. It is retryable only if the relay deferred it, and so did not send it."""

    def __init__(self, reason: str, is_retryable: bool = False) -> None:
        super().__init__(reason)
        self.is_retryable = is_retryable


class _RelayConnection(Connection):
    """Flask-Mail's own connection sets no timeout and verifies no certificate."""

    def configure_host(self) -> smtplib.SMTP:
        try:
            return self._open_host()
        # smtplib raises UnicodeError for a login that is not ASCII.
        except (OSError, UnicodeError) as error:
            raise MailRelayError(f"Cannot use MAIL_SERVER {self.mail.server}: {error}") from error

    def __exit__(self, *_exception: object) -> None:
        # A failed QUIT says nothing about the message.
        if self.host:
            with suppress(OSError):
                self.host.quit()

    def _open_host(self) -> smtplib.SMTP:
        mail, timeout = self.mail, current_app.config["MAIL_TIMEOUT_SECONDS"]
        tls_context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(mail.server, mail.port, timeout=timeout, context=tls_context)
            if mail.use_ssl
            else smtplib.SMTP(mail.server, mail.port, timeout=timeout)
        )
        if mail.use_tls:
            host.starttls(context=tls_context)
        host.ehlo_or_helo_if_needed()
        if mail.username and mail.password:
            host.login(mail.username, mail.password)
        return host


def init_mail(app: Flask) -> None:
    """Attach Flask-Mail to app."""
    app.config.setdefault("MAIL_TIMEOUT_SECONDS", DEFAULT_TIMEOUT_SECONDS)
    Mail(app)


def is_mail_configured() -> bool:
    return bool(current_app.config["MAIL_SERVER"])


def send_mail(address: str, subject: str, body: str) -> None:
    """Send a plain-text message, or raise MailRelayError or MailDeliveryError."""
    message = Message(subject, [address], body, extra_headers={"Auto-Submitted": "auto-generated"})
    try:
        with _RelayConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except smtplib.SMTPSenderRefused as error:
        raise MailRelayError(f"The relay refuses MAIL_SENDER: {error}") from error
    except smtplib.SMTPRecipientsRefused as error:
        ((reply_code, _reply_text),) = error.recipients.values()
        raise _convert_refusal(reply_code) from error
    except smtplib.SMTPDataError as error:
        raise _convert_refusal(error.smtp_code) from error
    except (BadHeaderError, OSError, ValueError) as error:
        raise MailDeliveryError(type(error).__name__) from error


def _convert_refusal(reply_code: int) -> MailDeliveryError:
    return MailDeliveryError(f"SMTP reply {reply_code}", reply_code < MIN_PERMANENT_REPLY_CODE)
