"""Substring search that ignores case and accents, and the excerpt that shows a match."""

import unicodedata
from itertools import groupby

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


def fold_text(text: str) -> str:
    """Return `text` without case, accents or typographic variants."""
    if text.isascii():
        return text.lower()
    folded = _IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text).casefold())
    for character, replacement in _REPLACEMENTS.items():
        folded = folded.replace(character, replacement)
    return folded


def parse_terms(search: str) -> list[str]:
    """Split `search` into folded terms: its words, and its double-quoted phrases."""
    terms = (phrase.strip() or word for phrase, word in _TERM.findall(fold_text(search)))
    return [term for term in terms if term]


def contains_terms(text: str, terms: list[str]) -> bool:
    folded = fold_text(text)
    return all(term in folded for term in terms)


def build_excerpt(text: str, terms: list[str]) -> list[ExcerptSegment]:
    """Return the part of `text` around its first match, split at the highlight boundaries."""
    matched_indexes = _find_matched_indexes(text, terms)
    start = _find_excerpt_start(text, min(matched_indexes, default=0))
    end = min(start + EXCERPT_LENGTH, len(text))
    characters = [(text[index], index in matched_indexes) for index in range(start, end)]
    if start > 0:
        characters.insert(0, (ELLIPSIS, False))
    if end < len(text):
        characters.append((ELLIPSIS, False))
    return [
        ExcerptSegment(
            # A line break would push the match out of the row.
            text="".join(character for character, _ in group).replace("\n", " "),
            highlighted=highlighted,
        )
        for highlighted, group in groupby(characters, key=lambda pair: pair[1])
    ]


def _find_matched_indexes(text: str, terms: list[str]) -> set[int]:
    # Folding changes the length ("ß" becomes "ss"), so each folded index is mapped to its source.
    folded_characters = [fold_text(character) for character in text]
    source_indexes = [index for index, folded in enumerate(folded_characters) for _ in folded]
    source_indexes.append(len(text))
    folded_text = "".join(folded_characters)

    matched_indexes: set[int] = set()
    for term in terms:
        for match in regex.finditer(regex.escape(term), folded_text):
            # The next source index includes trailing combining marks, unless the match ends
            # inside one source character.
            end = max(source_indexes[match.end()], source_indexes[match.end() - 1] + 1)
            matched_indexes.update(range(source_indexes[match.start()], end))
    return matched_indexes


def _find_excerpt_start(text: str, match_index: int) -> int:
    context_start = match_index - LEADING_CONTEXT_LENGTH
    if context_start <= 0:
        return 0
    space_index = text.find(" ", context_start, match_index)
    return context_start if space_index == -1 else space_index + 1
