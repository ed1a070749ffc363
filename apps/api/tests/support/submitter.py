"""Calls the public routes of one box as one submitter."""

import re
from uuid import uuid4

from unsaid.submissions.reply_tokens import generate_reply_token

BODY = "Please fix the heating on floor 3."


def get_error(response):
    return response.status_code, response.json().get("code")


class Submitter:
    """Keyword arguments are JSON fields."""

    def __init__(self, client, slug, ip_address="192.0.2.1"):
        """`ip_address` is sent as a proxy header, which only the `live_client` server reads."""
        self._client = client
        self._path = f"/public/boxes/{slug}"
        self.headers = {"X-Connection-Id": uuid4().hex, "X-Forwarded-For": ip_address}

    def open_box(self, **fields):
        return self._post("opens", fields)

    def submit_suggestion(self, **fields):
        return self._post(
            "suggestions", {"replyToken": generate_reply_token(), "body": BODY} | fields
        )

    def verify_password(self, password):
        return self._post("password", {"password": password})

    def request_email_code(self, email, **fields):
        return self._post("email-codes", {"email": email} | fields)

    def verify_email_code(self, **fields):
        return self._post("email-codes/verify", fields)

    def start_email_attempt(self, mailer, email, **fields):
        """Request a code and return the fields that verify it."""
        attempt = self.request_email_code(email, **fields).raise_for_status().json()
        return attempt | fields | {"code": re.search(r"\b\d{6}\b", mailer.sent[-1].text)[0]}

    def get_password_token(self, password):
        return self.verify_password(password).raise_for_status().json()["accessToken"]

    def get_email_token(self, mailer, email, **fields):
        attempt = self.start_email_attempt(mailer, email, **fields)
        return self.verify_email_code(**attempt).raise_for_status().json()["accessToken"]

    def _post(self, path, fields):
        return self._client.post(f"{self._path}/{path}", json=fields, headers=self.headers)
