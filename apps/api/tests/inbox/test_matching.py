import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from unsaid.inbox.matching import EXCERPT_LENGTH, build_excerpt, contains_terms, parse_terms


def render_excerpt(text, search):
    segments = build_excerpt(text, parse_terms(search))
    return "".join(f"[{each.text}]" if each.highlighted else each.text for each in segments)


@pytest.mark.parametrize(
    ("text", "search"),
    [
        ("Fewer MEETINGS please", "meetings"),
        ("The café is loud", "CAFE"),
        ("The cafe is loud", "café"),
        ("The cafe\u0301 is loud", "café"),
        ("Die Straße ist laut", "STRASSE"),
        ("Biuro w Łodzi", "lodzi"),
        ("İstanbul ofisi", "istanbul"),
        ("ΚΑΦΈΣ", "καφες"),
        ("مَرْحَبًا بكم", "مرحبا"),
        ("会议太多了", "太多"),
        ("We don’t talk", "don't"),
        ("We don't talk", "don’t"),
        ("Teach c++ (.*)", "c++ (.*)"),
        ("Parking is too expensive", "  expensive   parking "),
        ("A four day week", "“day week”"),
        ("A four day week", '"day'),
    ],
)
def test_search_matches(text, search):
    assert contains_terms(text, parse_terms(search))


@pytest.mark.parametrize(
    ("text", "search"),
    [
        ("Parking is too expensive", "parking cheap"),
        ("A week and a day", '"day week"'),
        ("Any text", ".*"),
        ("कम", "काम"),
    ],
)
def test_search_does_not_match(text, search):
    assert not contains_terms(text, parse_terms(search))


@pytest.mark.parametrize("search", ["", "   ", '""', '" "', "\u200b"])
def test_blank_search_has_no_terms(search):
    assert parse_terms(search) == []


@pytest.mark.parametrize(
    ("text", "search", "expected"),
    [
        ("Week after week", "week", "[Week] after [week]"),
        ("Große Straße, café", "cafe", "Große Straße, [café]"),
        ("Große Straße", "stras", "Große [Straß]e"),
        ("A cafe\u0301 here", "cafe", "A [cafe\u0301] here"),
        ("Meetings", "meet eting", "[Meeting]s"),
        ("First\nsecond", "second", "First [second]"),
    ],
)
def test_excerpt_highlights_the_original_characters(text, search, expected):
    assert render_excerpt(text, search) == expected


def test_excerpt_of_long_text_starts_at_a_word_before_the_match():
    text = "before " * 100 + "parking" + " after" * 100

    excerpt = render_excerpt(text, "parking")

    assert excerpt.startswith("…before before before before [parking] after")
    assert excerpt.endswith("…")


def test_excerpt_of_text_without_spaces_contains_the_match():
    excerpt = render_excerpt("会" * 500 + "停车" + "议" * 500, "停车")

    assert "[停车]" in excerpt
    assert len(excerpt) == EXCERPT_LENGTH + len("…[]…")


@settings(derandomize=True, deadline=None)
@given(st.text(), st.text(st.characters(categories=["Ll", "Lu"]), min_size=1), st.text())
def test_every_substring_is_found_and_highlighted(prefix, search, suffix):
    text = prefix + search + suffix
    terms = parse_terms(search)

    assert contains_terms(text, terms)
    assert any(segment.highlighted for segment in build_excerpt(text, terms))
