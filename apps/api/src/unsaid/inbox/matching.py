"""Substring search that ignores case and accents, and the excerpt that shows a match."""

import re
import unicodedata
from bisect import bisect
from collections.abc import Iterator
from functools import lru_cache
from itertools import accumulate, groupby

import regex

from unsaid.inbox.schemas import ExcerptSegment

EXCERPT_LENGTH = 160
# Short enough that the first match is inside the two lines of an inbox row.
LEADING_CONTEXT_LENGTH = 30
ELLIPSIS = "…"

# Accents and invisible characters. Other marks, such as Devanagari vowel signs, change the word.
_IGNORED_CHARACTERS = regex.compile(
    r"[[\p{Nonspacing_Mark}&&\p{Diacritic}]\p{Default_Ignorable_Code_Point}]+", regex.VERSION1
)
# Letters that have no Unicode decomposition, and the punctuation that phone keyboards substitute.
_REPLACEMENTS = {
    "æ": "ae",
    "œ": "oe",
    "ø": "o",
    "đ": "d",
    "ħ": "h",
    "ł": "l",
    "\N{LATIN SMALL LETTER DOTLESS I}": "i",
    "\N{LEFT SINGLE QUOTATION MARK}": "'",
    "’": "'",
    "“": '"',
    "”": '"',
    "–": "-",
    "—": "-",
}
_TERM = regex.compile(r'"([^"]+)"|([^\s"]+)')
_NON_ASCII_CHARACTER = re.compile(r"[^\x00-\x7f]")


@lru_cache(maxsize=8192)
def _fold_character(character: str) -> str:
    folded = _IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", character).casefold())
    return "".join(_REPLACEMENTS.get(part, part) for part in folded)


def _fold_search_text(text: str) -> str:
    """Return `text` without case, accents or typographic variants."""
    if not text.isascii():
        # A text has few distinct characters, so this is faster than normalizing all of it.
        for character in set(_NON_ASCII_CHARACTER.findall(text)):
            text = text.replace(character, _fold_character(character))
    return text.casefold()


def parse_terms(search: str) -> list[str]:
    """Split `search` into folded terms: its words, and its double-quoted phrases."""
    terms = (
        " ".join(phrase.split()) or word
        for phrase, word in _TERM.findall(_fold_search_text(search))
    )
    return [term for term in terms if term]


def contains_terms(text: str, terms: list[str]) -> bool:
    folded = _fold_search_text(text)
    return all(term in folded for term in terms)


def build_excerpt(text: str, terms: list[str]) -> list[ExcerptSegment]:
    """Return the part of `text` around its first match, split at the highlight boundaries."""
    first_match = next(_find_matches(text, terms), range(0))
    excerpt = _truncate_around(text, first_match.start)
    matched_indexes = {index for match in _find_matches(excerpt, terms) for index in match}
    return [
        ExcerptSegment(text="".join(excerpt[index] for index in indexes), highlighted=highlighted)
        for highlighted, indexes in groupby(
            range(len(excerpt)), key=lambda index: index in matched_indexes
        )
    ]


def _find_matches(text: str, terms: list[str]) -> Iterator[range]:
    """Yield the indexes in `text` of each occurrence of a term, from left to right."""
    # Folding changes the length ("ß" becomes "ss"), so a folded offset is mapped to its source.
    folded_characters = list(map(_fold_character, text))
    end_offsets = list(accumulate(map(len, folded_characters)))
    pattern = "|".join(regex.escape(term) for term in sorted(terms, key=len, reverse=True))
    for match in regex.finditer(pattern, "".join(folded_characters), overlapped=True):
        last_index = bisect(end_offsets, match.end() - 1)
        # Extends over trailing combining marks, which fold to nothing.
        end_index = bisect(end_offsets, end_offsets[last_index])
        yield range(bisect(end_offsets, match.start()), end_index)


def _truncate_around(text: str, match_index: int) -> str:
    start = max(0, match_index - LEADING_CONTEXT_LENGTH)
    if start and (space_index := text.find(" ", start, match_index)) != -1:
        start = space_index + 1
    end = start + EXCERPT_LENGTH
    prefix = ELLIPSIS if start else ""
    suffix = ELLIPSIS if end < len(text) else ""
    # A line break would push the match out of the inbox row.
    return prefix + text[start:end].replace("\n", " ") + suffix
