"""Reply tokens: 26 Crockford base32 characters (130 bits), created by the submitter's client."""

import secrets

import regex

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
REPLY_TOKEN_LENGTH = 26

_REPLY_TOKEN = regex.compile(f"[{ALPHABET}]{{{REPLY_TOKEN_LENGTH}}}")
_SEPARATOR = regex.compile(r"[\s\p{Dash}\p{Default_Ignorable_Code_Point}]")
_CONFUSABLE_CHARACTERS = str.maketrans("OIL", "011")


def generate_reply_token() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(REPLY_TOKEN_LENGTH))


def parse_reply_token(text: str) -> str | None:
    """Return the canonical form of a typed or pasted reply token, or None if it is malformed."""
    reply_token = _SEPARATOR.sub("", text).upper().translate(_CONFUSABLE_CHARACTERS)
    return reply_token if _REPLY_TOKEN.fullmatch(reply_token) else None
