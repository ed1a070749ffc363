"""Rendering and sending email."""

import asyncio
import logging
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal, Protocol

import aiosmtplib
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from unsaid.core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

SmtpSecurity = Literal["starttls", "tls"]

_templates = Environment(
    loader=PackageLoader("unsaid.core", "mail_templates"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str
    html: str


class Mailer(Protocol):
    async def send(self, mail: Mail) -> None:
        """Send `mail`, or raise `ApiError` with the code mail_unavailable."""


def render_mail(template_name: str, *, to: str, subject: str, **values: object) -> Mail:
    """Render `template_name`.txt and `template_name`.html with `subject` and `values`."""
    text, html = (
        _templates.get_template(f"{template_name}.{extension}").render(values, subject=subject)
        for extension in ("txt", "html")
    )
    return Mail(to=to, subject=subject, text=text, html=html)


@dataclass(frozen=True, kw_only=True)
class SmtpMailer:
    host: str
    port: int
    security: SmtpSecurity
    username: str | None
    password: str | None = field(repr=False)
    sender: str
    timeout_seconds: float

    async def send(self, mail: Mail) -> None:
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(self.timeout_seconds):
                await aiosmtplib.send(
                    self._build_message(mail),
                    hostname=self.host,
                    port=self.port,
                    username=self.username,
                    password=self.password,
                    use_tls=self.security == "tls",
                    start_tls=self.security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # SMTP error messages quote the recipient.
            logger.error("SMTP delivery failed with %s", type(error).__name__)
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "The email could not be sent.") from None

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(self.sender)[1].rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text)
        message.add_alternative(mail.html, subtype="html")
        return message
