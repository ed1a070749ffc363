import string

import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from unsaid.boxes.blocked_words import find_blocked_words, fold_text

latin_words = st.text(string.ascii_letters, min_size=1, max_size=12)


@pytest.mark.parametrize(
    ("word", "text"),
    [
        ("idiot", "What an IDIOT."),
        ("idiot", "_idiot_"),
        ("idiot", "\uff49\uff44\uff49\uff4f\uff54 in full width"),
        ("idiot", "id\u200biot"),
        ("ass", "A class act, the ass"),
        ("c++", "Stop using C++ here"),
        (".net", "We moved to .NET"),
        ("shut up", "Just shut\n  up"),
        ("don't care", "I don’t care"),
        ("straße", "DIE STRASSE"),
        ("café", "the cafe\u0301 is cold"),
        ("дурак", "Он ДУРАК!"),
        ("笨蛋", "他是笨蛋吗"),
        ("ばか", "あなたはばかです"),
        ("โง่", "เขาโง่มาก"),
        ("idiot", "他是idiot吗"),
    ],
)
def test_matches_a_whole_word_or_phrase(word, text):
    assert find_blocked_words([word], text) == [word]


@pytest.mark.parametrize(
    ("word", "text"),
    [
        ("ass", "The class passed its assessment"),
        ("c++", "Plan c is fine, and so is abc++"),
        ("a.c", "abc"),
        (".*", "anything"),
        ("shut up", "shut upstairs windows"),
        ("кот", "который"),
        ("कम", "कमी"),
    ],
)
def test_ignores_partial_words_and_regex_syntax(word, text):
    assert find_blocked_words([word], text) == []


def test_searches_every_text_and_keeps_the_owners_spelling():
    assert find_blocked_words(["Idiot", "fool", "liar"], "a liar", None, "idiot") == [
        "Idiot",
        "liar",
    ]


def test_a_phrase_does_not_span_two_texts():
    assert find_blocked_words(["shut up"], "keep it shut", "Up North") == []


@settings(derandomize=True, deadline=None)
@given(word=st.text(min_size=1, max_size=20), prefix=st.text(), suffix=st.text())
def test_any_word_matches_between_spaces(word, prefix, suffix):
    assume(fold_text(word))

    assert find_blocked_words([word], f"{prefix} {word} {suffix}") == [word]


@settings(derandomize=True, deadline=None)
@given(word=latin_words)
def test_matching_ignores_case(word):
    assert find_blocked_words([word], word.swapcase()) == [word]


@settings(derandomize=True, deadline=None)
@given(word=latin_words, affix=latin_words)
def test_a_word_never_matches_inside_a_longer_word(word, affix):
    assert find_blocked_words([word], affix + word, word + affix) == []
