"""Delivery of one message to the operator's SMTP server."""

import asyncio
from email.message import Message
from typing import cast

from aiosmtplib import SMTPDataError, SMTPException, SMTPNotSupported, SMTPRecipientsRefused
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.connection import Connection
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail, validate_email

from stackhand.settings import SmtpSecurity, get_settings

SEND_TIMEOUT_SECONDS = 45
MIN_PERMANENT_REPLY_CODE = 500


class MailError(Exception):
    """The message omits the SMTP reply text, which can contain the recipient's address."""

    def __init__(self, cause: Exception, *, is_permanent: bool) -> None:
        super().__init__(type(cause).__name__)
        self.is_permanent = is_permanent


class SmtpHostMissingError(ConnectionError):
    """Retried like an outage, because the operator can add the setting."""


def send_mail(*, sender_name: str, recipient: str, subject: str, text: str, html: str) -> None:
    """Send a multipart/alternative message; raise MailError."""
    try:
        config = _build_connection_config()
        _, address = validate_email(recipient)
        # Mail clients show the last alternative that they support, so the text part comes first.
        message = MessageSchema(
            from_name=_remove_line_breaks(sender_name),
            recipients=[NameEmail(name="", email=address)],
            subject=_remove_line_breaks(subject),
            subtype=MessageType.plain,
            body=text,
            alternative_body=html,
            multipart_subtype=MultipartSubtypeEnum.alternative,
        )
        asyncio.run(asyncio.wait_for(_send_message(config, message), SEND_TIMEOUT_SECONDS))
    except (ConnectionErrors, SMTPException, OSError, ValueError) as error:
        raise MailError(error, is_permanent=_is_permanent(error)) from error


async def _send_message(config: ConnectionConfig, schema: MessageSchema) -> None:
    message = cast(Message, await FastMail(config).get_message(schema))
    # fastapi-mail labels its multipart containers as base64, which RFC 2045 forbids.
    for part in message.walk():
        if part.is_multipart():
            del part["Content-Transfer-Encoding"]
    async with Connection(config) as connection:
        await connection.session.send_message(message)


def _is_permanent(error: Exception) -> bool:
    """Return False for an outage or a configuration error, which the operator can correct."""
    if isinstance(error, SMTPRecipientsRefused):
        return error.recipients[0].code >= MIN_PERMANENT_REPLY_CODE
    if isinstance(error, SMTPDataError):
        return error.code >= MIN_PERMANENT_REPLY_CODE
    return isinstance(error, SMTPNotSupported | ValueError)


def _remove_line_breaks(header_value: str) -> str:
    return " ".join(header_value.split())


def _build_connection_config() -> ConnectionConfig:
    settings = get_settings()
    if not (settings.smtp_host and settings.smtp_from):
        raise SmtpHostMissingError("the worker has no SMTP_HOST setting")
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security is SmtpSecurity.STARTTLS,
        MAIL_SSL_TLS=settings.smtp_security is SmtpSecurity.TLS,
        MAIL_FROM=settings.smtp_from,
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        USE_CREDENTIALS=bool(settings.smtp_username),
    )
