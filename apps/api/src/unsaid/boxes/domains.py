"""Parsing of a box's allowed email domains."""

import re

from email_validator import EmailNotValidError, validate_email

MAX_DOMAINS = 50

_LIST_ITEM = re.compile(r"[^\s,;]+")


def parse_domains(entries: list[str]) -> list[str]:
    """Return the distinct, normalized domains in `entries`, each of which can be a pasted list."""
    domains = [domain for entry in entries for domain in _LIST_ITEM.findall(entry)]
    if len(domains) > MAX_DOMAINS:
        raise ValueError(f"List should have at most {MAX_DOMAINS} domains")
    return list(dict.fromkeys(normalize_domain(domain) for domain in domains))


def normalize_domain(domain: str) -> str:
    """Return the lower-case Unicode form of `domain`, without a leading @."""
    try:
        return validate_email(f"a@{domain.removeprefix('@')}", check_deliverability=False).domain
    except EmailNotValidError:
        raise ValueError("Each entry should be a domain name, such as example.edu") from None
