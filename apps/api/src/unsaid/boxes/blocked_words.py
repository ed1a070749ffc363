"""Literal whole-word matching of a box's blocked words."""

import unicodedata
from collections.abc import Sequence

import regex

# Line_Break=SA covers Thai, Lao, Khmer, Myanmar and the Tai scripts.
_UNSPACED_SCRIPTS = r"\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{Tibetan}\p{Line_Break=SA}"
_WORD_CHARACTER = rf"[[\p{{L}}\p{{M}}\p{{N}}]--[{_UNSPACED_SCRIPTS}]]"
# `\b` would miss "c++", which ends in punctuation, and any word in an unspaced script.
_WORD_BOUNDARY = regex.compile(rf"(?<!{_WORD_CHARACTER})|(?!{_WORD_CHARACTER})", regex.VERSION1)
_INVISIBLE_CHARACTER = regex.compile(r"\p{Default_Ignorable_Code_Point}")


def fold_text(text: str) -> str:
    """Remove differences of case, width, spacing, apostrophe style and invisible characters."""
    visible_text = _INVISIBLE_CHARACTER.sub("", text)
    # Case folding can denormalize its input, hence the second NFKC pass.
    case_folded = unicodedata.normalize("NFKC", visible_text).casefold()
    return " ".join(unicodedata.normalize("NFKC", case_folded).replace("’", "'").split())


def find_blocked_words(blocked_words: Sequence[str], *texts: str | None) -> list[str]:
    """Return the `blocked_words` that occur in any of `texts`, as the owner spelled them."""
    if not blocked_words:
        return []
    marked_texts = [_mark_word_boundaries(text) for text in texts if text]
    marked_words = {word: _mark_word_boundaries(word) for word in blocked_words}
    return [
        word for word in blocked_words if any(marked_words[word] in text for text in marked_texts)
    ]


def _mark_word_boundaries(text: str) -> str:
    """Reduce a whole-word match to a substring search. Folded text has no line feed of its own."""
    return _WORD_BOUNDARY.sub("\n", fold_text(text))
