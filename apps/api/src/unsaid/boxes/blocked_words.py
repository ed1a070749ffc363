"""Literal whole-word matching of a box's blocked words."""

import unicodedata
from collections.abc import Iterable

import regex

# Line_Break=SA covers Thai, Lao, Khmer, Myanmar and the Tai scripts.
_UNSPACED_SCRIPTS = r"\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{Tibetan}\p{Line_Break=SA}"
_WORD_CHARACTER = rf"[[\p{{L}}\p{{M}}\p{{N}}]--[{_UNSPACED_SCRIPTS}]]"
# `\b` would miss "c++", which ends in punctuation, and any word in an unspaced script.
_INSIDE_WORD = regex.compile(rf"(?<={_WORD_CHARACTER})(?={_WORD_CHARACTER})", regex.VERSION1)
_INVISIBLE_CHARACTER = regex.compile(r"\p{Default_Ignorable_Code_Point}")


def fold_text(text: str) -> str:
    """Remove differences of case, width, spacing, apostrophe style and invisible characters."""
    visible_text = _INVISIBLE_CHARACTER.sub("", text)
    # Case folding can denormalize its input, hence the second NFKC pass.
    case_folded = unicodedata.normalize("NFKC", visible_text).casefold()
    return " ".join(unicodedata.normalize("NFKC", case_folded).replace("’", "'").split())


def find_blocked_words(blocked_words: Iterable[str], *texts: str | None) -> list[str]:
    """Return the `blocked_words` that occur in any of `texts`, as the owner spelled them."""
    folded_texts = [fold_text(text) for text in texts if text]
    return [word for word in blocked_words if _contains_word(folded_texts, fold_text(word))]


def _contains_word(texts: list[str], word: str) -> bool:
    for text in texts:
        start = text.find(word)
        while start != -1:
            if not (_INSIDE_WORD.match(text, start) or _INSIDE_WORD.match(text, start + len(word))):
                return True
            start = text.find(word, start + 1)
    return False
