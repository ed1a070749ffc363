from base64 import b64decode
from uuid import UUID, uuid4

import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st
from pydantic import SecretStr

from unsaid.core.encryption import DecryptionError, EncryptedField, KeyPurpose, Keyring

MASTER_KEY = SecretStr("a1" * 32)
OTHER_MASTER_KEY = SecretStr("b2" * 32)
BOX_ID = uuid4()
ROW_ID = uuid4()
BODY = EncryptedField.SUGGESTION_BODY


def create_cipher():
    keyring = Keyring(MASTER_KEY)
    return keyring.get_box_cipher(BOX_ID, keyring.generate_box_key(BOX_ID))


@pytest.fixture
def cipher():
    return create_cipher()


@settings(derandomize=True, deadline=None)
@given(st.text(max_size=2000))
@example("\x80")
@example("\0")
@example("x" * 255)
@example("x" * 256)
def test_any_text_survives_a_round_trip(text):
    cipher = create_cipher()

    assert cipher.decrypt(cipher.encrypt(text, ROW_ID, BODY), ROW_ID, BODY) == text


def test_equal_texts_have_different_ciphertexts(cipher):
    assert cipher.encrypt("same", ROW_ID, BODY) != cipher.encrypt("same", ROW_ID, BODY)


def test_padding_hides_the_exact_length(cipher):
    assert len(cipher.encrypt("x", ROW_ID, BODY)) == len(cipher.encrypt("x" * 255, ROW_ID, BODY))


def test_ciphertext_is_bound_to_its_row(cipher):
    assert cipher.decrypt(cipher.encrypt("text", ROW_ID, BODY), uuid4(), BODY) is None


def test_ciphertext_is_bound_to_its_field(cipher):
    ciphertext = cipher.encrypt("Sam", ROW_ID, EncryptedField.DISPLAY_NAME)

    assert cipher.decrypt(ciphertext, ROW_ID, BODY) is None


def test_another_box_key_cannot_decrypt(cipher):
    assert create_cipher().decrypt(cipher.encrypt("text", ROW_ID, BODY), ROW_ID, BODY) is None


@settings(derandomize=True, deadline=None)
@given(st.text(), st.integers(min_value=0), st.integers(1, 255))
def test_any_modified_byte_makes_a_ciphertext_unreadable(text, byte_index, bit_mask):
    cipher = create_cipher()
    ciphertext = bytearray(cipher.encrypt(text, ROW_ID, BODY))
    ciphertext[byte_index % len(ciphertext)] ^= bit_mask

    assert cipher.decrypt(bytes(ciphertext), ROW_ID, BODY) is None


@settings(derandomize=True, deadline=None)
@given(st.text(), st.integers(min_value=0))
@example("text", 13)
def test_any_truncation_makes_a_ciphertext_unreadable(text, length):
    cipher = create_cipher()
    ciphertext = cipher.encrypt(text, ROW_ID, BODY)

    assert cipher.decrypt(ciphertext[: length % len(ciphertext)], ROW_ID, BODY) is None


def test_box_with_a_corrupt_key_refuses_to_encrypt():
    cipher = Keyring(MASTER_KEY).get_box_cipher(BOX_ID, b"corrupt")

    with pytest.raises(DecryptionError):
        cipher.encrypt("text", ROW_ID, BODY)


def test_another_master_key_cannot_unwrap():
    wrapped_secret = Keyring(MASTER_KEY).wrap_secret(b"secret", ROW_ID)

    with pytest.raises(DecryptionError):
        Keyring(OTHER_MASTER_KEY).unwrap_secret(wrapped_secret, ROW_ID)


def test_previous_master_key_still_unwraps():
    wrapped_secret = Keyring(MASTER_KEY).wrap_secret(b"secret", ROW_ID)

    keyring = Keyring(OTHER_MASTER_KEY, previous_master_key=MASTER_KEY)

    assert keyring.unwrap_secret(wrapped_secret, ROW_ID) == b"secret"


def test_each_purpose_has_its_own_key():
    keyring = Keyring(MASTER_KEY)

    assert len({keyring.get_key(purpose) for purpose in KeyPurpose}) == len(KeyPurpose)


def test_hmac_depends_on_the_boundaries_between_parts():
    keyring = Keyring(MASTER_KEY)
    purpose = KeyPurpose.RATE_LIMIT

    assert keyring.compute_hmac(purpose, "ab", "c") != keyring.compute_hmac(purpose, "a", "bc")


def test_data_stored_in_format_version_1_stays_readable():
    wrapped_key = b64decode(
        "AYJ/py8ySWrk/6dhp7sLuov8QnZsXn06S+JD9EFJHeMTKWDTjFUA3pLGPfzMiV8cKC24zf2Zr9G33/bhgw=="
    )
    ciphertext = b64decode(
        "AQe4hCji87Y4kgFaIIJPsK1tecs9eVuoIxZDiijRUGRpL6vuRN+5GuQ3bv8xbbuHAnWJZMpAi6mv10DmSTVlGByz"
        "kkhXOMoBQwKt249Wp0v8cJpYn5gerGW3OX4JxRHon3rGLKY+bKQjNlHIdVJsMhIeP4nwWVf4iTgaJMnbZRhFEXjA"
        "jgm9IBjQe2HD4W3stUQ9BIRFBiVCRZ4glS0wa0duq/YrWP7d1Ty2t0HbR297AV1Vcu5x0y4L9ZCHmY2mGf6G+8RP"
        "Yn9FIOw6EXyzG8h9PZ9BE4VLcjVLEK4vWXXEvqN2SN+1T43x0a/Pc3Ow3LG3+ajsYiECXeo1irTz6uGnw/inIesk"
        "i1B2eBdniJZIA8oXcRAaeUvOJqCh"
    )

    cipher = Keyring(MASTER_KEY).get_box_cipher(UUID(int=1), wrapped_key)

    assert cipher.decrypt(ciphertext, UUID(int=2), BODY) == "Fewer meetings"
