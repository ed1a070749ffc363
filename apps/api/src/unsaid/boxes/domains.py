"""Parsing of a box's allowed email domains."""

import re

from email_validator import EmailNotValidError, validate_email

_DOMAIN_ENTRY = re.compile(r"[^\s,;]+")


def split_domain_lists(entries: list[str]) -> list[str]:
    """Flatten `entries`, each of which may be a pasted list, into single domains."""
    return [domain for entry in entries for domain in _DOMAIN_ENTRY.findall(entry)]


def normalize_domain(domain: str) -> str:
    """Return the lower-case Unicode form of `domain`, so that equal domains compare equal."""
    email = f"user@{domain.removeprefix('@')}"
    try:
        return validate_email(email, check_deliverability=False).domain
    except EmailNotValidError:
        raise ValueError("Each entry must be a domain name, such as example.edu") from None
