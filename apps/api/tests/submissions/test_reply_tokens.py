import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from unsaid.submissions.reply_tokens import (
    ALPHABET,
    REPLY_TOKEN_LENGTH,
    generate_reply_token,
    parse_reply_token,
)

reply_tokens = st.text(ALPHABET, min_size=REPLY_TOKEN_LENGTH, max_size=REPLY_TOKEN_LENGTH)


def test_a_generated_token_is_canonical():
    reply_token = generate_reply_token()

    assert parse_reply_token(reply_token) == reply_token


@pytest.mark.parametrize("text", ["", "A" * 25, "A" * 27, "U" * 26, "A" * 25 + "é"])
def test_a_malformed_token_is_rejected(text):
    assert parse_reply_token(text) is None


@settings(derandomize=True, deadline=None)
@given(reply_token=reply_tokens, separator=st.text(" -–\n\u00a0\u200b", max_size=2))
def test_parsing_ignores_case_spaces_and_dashes(reply_token, separator):
    assert parse_reply_token(separator.join(reply_token.lower())) == reply_token


@settings(derandomize=True, deadline=None)
@given(reply_token=reply_tokens, zero=st.sampled_from("Oo"), one=st.sampled_from("IiLl"))
def test_parsing_reads_confusable_letters_as_digits(reply_token, zero, one):
    assert parse_reply_token(reply_token.replace("0", zero).replace("1", one)) == reply_token
