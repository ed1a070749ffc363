"""Encryption at rest, token hashes and derived keys.

A master key rotation rewraps box keys and changes every derived key. Long-lived lookups therefore
use the unkeyed `hash_token`, and derived keys protect only values that expire within an hour.
"""

import hashlib
import hmac
import json
import secrets
from enum import StrEnum, auto
from uuid import UUID

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import SecretStr

KEY_SIZE = 32
PADDING_BLOCK_SIZE = 256

_FORMAT_VERSION = b"\x01"
_NONCE_SIZE = 12
_HEADER_SIZE = len(_FORMAT_VERSION) + _NONCE_SIZE
_PADDING_MARKER = b"\x80"


class DecryptionError(Exception):
    """The ciphertext is corrupt, or belongs to another key, row or field."""


class KeyPurpose(StrEnum):
    ACCESS_TOKEN = auto()
    EMAIL_HASH = auto()
    EMAIL_CODE = auto()
    RATE_LIMIT = auto()


class EncryptedField(StrEnum):
    SUGGESTION_BODY = auto()
    DISPLAY_NAME = auto()
    MESSAGE_BODY = auto()


def generate_token() -> str:
    return secrets.token_urlsafe(KEY_SIZE)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


class BoxCipher:
    """Encrypts the text of one box. Each ciphertext is bound to its row and field."""

    def __init__(self, key: AESGCM | None) -> None:
        """`key` is None if the box key cannot be unwrapped; the box's rows are then unreadable."""
        self._key = key

    def encrypt(self, text: str, row_id: UUID, field: EncryptedField) -> bytes:
        if self._key is None:
            raise DecryptionError("The box key cannot be unwrapped with MASTER_KEY")
        # ISO/IEC 7816-4 padding hides the exact length of the text.
        plaintext = text.encode() + _PADDING_MARKER
        plaintext += bytes(-len(plaintext) % PADDING_BLOCK_SIZE)
        return _encrypt_bytes(self._key, plaintext, row_id.bytes + field.encode())

    def decrypt(self, ciphertext: bytes | None, row_id: UUID, field: EncryptedField) -> str | None:
        """Return None for a NULL or undecryptable `ciphertext`, so one bad row fails no list."""
        return self.decrypt_with_id_bytes(ciphertext, row_id.bytes, field)

    def decrypt_with_id_bytes(
        self, ciphertext: bytes | None, row_id: bytes, field: EncryptedField
    ) -> str | None:
        if self._key is None or ciphertext is None:
            return None
        plaintext = _decrypt_bytes(self._key, ciphertext, row_id + field.encode())
        return None if plaintext is None else plaintext.rpartition(_PADDING_MARKER)[0].decode()


class Keyring:
    """Holds every key that is derived from the master key."""

    def __init__(self, master_key: SecretStr, previous_master_key: SecretStr | None = None) -> None:
        self._purpose_keys = {purpose: _derive_key(master_key, purpose) for purpose in KeyPurpose}
        self._wrapping_keys = [
            AESGCM(_derive_key(key, "wrapping")) for key in (master_key, previous_master_key) if key
        ]

    def get_key(self, purpose: KeyPurpose) -> bytes:
        return self._purpose_keys[purpose]

    def compute_hmac(self, purpose: KeyPurpose, *parts: str | UUID) -> bytes:
        # JSON keeps the boundaries between parts unambiguous.
        message = json.dumps([str(part) for part in parts])
        return hmac.digest(self.get_key(purpose), message.encode(), "sha256")

    def wrap_secret(self, secret: bytes, row_id: UUID) -> bytes:
        return _encrypt_bytes(self._wrapping_keys[0], secret, row_id.bytes)

    def unwrap_secret(self, wrapped_secret: bytes, row_id: UUID) -> bytes:
        for key in self._wrapping_keys:
            if (secret := _decrypt_bytes(key, wrapped_secret, row_id.bytes)) is not None:
                return secret
        raise DecryptionError(f"No master key unwraps the secret of row {row_id}")

    def generate_box_key(self, box_id: UUID) -> bytes:
        """Return a new random box key in its wrapped form."""
        return self.wrap_secret(secrets.token_bytes(KEY_SIZE), box_id)

    def get_box_cipher(self, box_id: UUID, wrapped_key: bytes) -> BoxCipher:
        try:
            return BoxCipher(AESGCM(self.unwrap_secret(wrapped_key, box_id)))
        except DecryptionError:
            return BoxCipher(None)


def _derive_key(master_key: SecretStr, purpose: str) -> bytes:
    hkdf = HKDF(SHA256(), KEY_SIZE, salt=None, info=f"unsaid:{purpose}".encode())
    return hkdf.derive(bytes.fromhex(master_key.get_secret_value()))


def _encrypt_bytes(key: AESGCM, plaintext: bytes, associated_data: bytes) -> bytes:
    nonce = secrets.token_bytes(_NONCE_SIZE)
    payload = key.encrypt(nonce, plaintext, _FORMAT_VERSION + associated_data)
    return _FORMAT_VERSION + nonce + payload


def _decrypt_bytes(key: AESGCM, ciphertext: bytes, associated_data: bytes) -> bytes | None:
    if len(ciphertext) < _HEADER_SIZE or not ciphertext.startswith(_FORMAT_VERSION):
        return None
    nonce = ciphertext[len(_FORMAT_VERSION) : _HEADER_SIZE]
    try:
        return key.decrypt(nonce, ciphertext[_HEADER_SIZE:], _FORMAT_VERSION + associated_data)
    except InvalidTag:
        return None
