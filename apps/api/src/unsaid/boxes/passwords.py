"""Argon2id hashing of box passwords, off the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# OWASP's parameters. Two threads bound memory use under concurrent password checks.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, _hasher.hash, _normalize_password(password))


async def is_password_correct(password: str, password_hash: str) -> bool:
    loop = asyncio.get_running_loop()
    try:
        return await loop.run_in_executor(
            _executor, _hasher.verify, password_hash, _normalize_password(password)
        )
    except VerifyMismatchError:
        return False


def _normalize_password(password: str) -> str:
    # Keyboards differ in how they encode accented and full-width characters.
    return unicodedata.normalize("NFKC", password)
