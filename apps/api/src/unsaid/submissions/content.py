"""Decryption of a suggestion's fields. Each function returns None for an unreadable value."""

from unsaid.core.encryption import BoxCipher, EncryptedField
from unsaid.submissions.models import Suggestion


def decrypt_body(cipher: BoxCipher, suggestion: Suggestion) -> str | None:
    return cipher.decrypt(suggestion.body_cipher, suggestion.id, EncryptedField.SUGGESTION_BODY)


def decrypt_display_name(cipher: BoxCipher, suggestion: Suggestion) -> str | None:
    return cipher.decrypt(
        suggestion.display_name_cipher, suggestion.id, EncryptedField.DISPLAY_NAME
    )
