"""A bounded cache whose writes cost the same whether or not it is full."""

import time
from collections import OrderedDict
from typing import Generic, Protocol, TypeVar


class ExpiringEntry(Protocol):
    expires_at: float


EntryT = TypeVar("EntryT", bound=ExpiringEntry)


class ExpiringCache(Generic[EntryT]):
    """Beyond `max_keys`, evicts the least recently used key."""

    def __init__(self, max_keys: int) -> None:
        self._max_keys = max_keys
        self._entries = OrderedDict[str, EntryT]()

    def get_entry(self, key: str) -> EntryT | None:
        entry = self._entries.get(key)
        if entry is None or entry.expires_at <= time.time():
            return None
        self._entries.move_to_end(key)
        return entry

    def set_entry(self, key: str, entry: EntryT) -> None:
        self._entries[key] = entry
        self._entries.move_to_end(key)
        if len(self._entries) > self._max_keys:
            self._entries.popitem(last=False)

    def delete_expired_entries(self) -> None:
        now = time.time()
        expired_keys = [key for key, entry in self._entries.items() if entry.expires_at <= now]
        for key in expired_keys:
            del self._entries[key]
