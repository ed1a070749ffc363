"""Inserts rows directly, for the arrange step of a test. Keyword arguments set columns."""

import secrets
from uuid import uuid4

from unsaid.accounts.models import Owner
from unsaid.api_keys.models import ApiKey
from unsaid.auth.models import OwnerSession
from unsaid.auth.sessions import SESSION_LIFETIME
from unsaid.boxes.models import Box, BoxStatus, SlugReservation
from unsaid.core.clock import floor_to_hour, format_month, get_current_time
from unsaid.core.encryption import EncryptedField, generate_token, hash_token
from unsaid.plans.models import UsageMonth
from unsaid.submissions.models import Message, MessageAuthor, Suggestion
from unsaid.submissions.reply_tokens import generate_reply_token


def build_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


class Factory:
    def __init__(self, database, keyring):
        self._database = database
        self._keyring = keyring

    def insert_row(self, row):
        """Insert `row` and detach it, so that later queries return the stored state."""
        self._database.add(row)
        self._database.commit()
        self._database.refresh(row)
        self._database.expunge(row)
        return row

    def create_owner(self, **columns):
        return self.insert_row(Owner(**{"email": f"{uuid4().hex}@owner.example", **columns}))

    def create_session_token(self, owner, **columns):
        token = generate_token()
        columns = {"expires_at": get_current_time() + SESSION_LIFETIME, **columns}
        self.insert_row(OwnerSession(owner_id=owner.id, token_hash=hash_token(token), **columns))
        return token

    def sign_in(self, owner):
        """Return the request headers of a new session."""
        return build_bearer_headers(self.create_session_token(owner))

    def create_api_key(self, owner, **columns):
        key = generate_token()
        columns = {"label": "Dashboard", **columns}
        self.insert_row(ApiKey(owner_id=owner.id, key_hash=hash_token(key), **columns))
        return key

    def create_usage(self, owner, submission_count, month=None):
        month = month or format_month(get_current_time())
        return self.insert_row(
            UsageMonth(owner_id=owner.id, month=month, submission_count=submission_count)
        )

    def create_box(self, owner, **columns):
        box_id = uuid4()
        defaults = {
            "slug": secrets.token_hex(4),
            "question": "What should we change?",
            "status": BoxStatus.ACTIVE,
            "wrapped_key": self._keyring.generate_box_key(box_id),
        }
        box = self.insert_row(Box(id=box_id, owner_id=owner.id, **defaults | columns))
        self.insert_row(
            SlugReservation(slug_hash=hash_token(box.slug), owner_id=owner.id, box_id=box.id)
        )
        return box

    def create_suggestion(
        self, box, body="Fewer meetings, please.", display_name=None, reply_token=None, **columns
    ):
        """Insert a suggestion. The counters of the box and the month do not change."""
        row_id = uuid4()
        cipher = self._keyring.get_box_cipher(box.id, box.wrapped_key)
        created_at = columns.setdefault("created_at", floor_to_hour(get_current_time(), "UTC"))
        defaults = {
            "reply_token_hash": hash_token(reply_token or generate_reply_token()),
            "body_cipher": cipher.encrypt(body, row_id, EncryptedField.SUGGESTION_BODY),
            "last_activity_at": created_at,
        }
        if display_name is not None:
            defaults["display_name_cipher"] = cipher.encrypt(
                display_name, row_id, EncryptedField.DISPLAY_NAME
            )
        return self.insert_row(
            Suggestion(id=row_id, box_id=box.id, owner_id=box.owner_id, **defaults | columns)
        )

    def create_message(self, box, suggestion, body="Thank you.", **columns):
        """Insert a message. The flags of the suggestion do not change."""
        row_id = uuid4()
        cipher = self._keyring.get_box_cipher(box.id, box.wrapped_key)
        defaults = {
            "author": MessageAuthor.OWNER,
            "body_cipher": cipher.encrypt(body, row_id, EncryptedField.MESSAGE_BODY),
            "created_at": get_current_time(),
        }
        return self.insert_row(
            Message(id=row_id, suggestion_id=suggestion.id, **defaults | columns)
        )
