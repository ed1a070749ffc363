from types import SimpleNamespace

from unsaid.core.expiring_cache import ExpiringCache

EXPIRED_ENTRY = SimpleNamespace(expires_at=0)
VALID_ENTRY = SimpleNamespace(expires_at=float("inf"))


def test_expired_entry_is_not_returned():
    cache = ExpiringCache(max_keys=2)

    cache.set_entry("key", EXPIRED_ENTRY)

    assert cache.get_entry("key") is None


def test_deleting_expired_entries_frees_their_capacity():
    cache = ExpiringCache(max_keys=2)
    cache.set_entry("oldest", VALID_ENTRY)
    cache.set_entry("expired", EXPIRED_ENTRY)

    cache.delete_expired_entries()
    cache.set_entry("newest", VALID_ENTRY)

    assert cache.get_entry("oldest") is VALID_ENTRY
