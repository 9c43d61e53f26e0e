from threading import Semaphore

from django.contrib.auth.hashers import Argon2PasswordHasher

from common.database import release_connection

# Each hash takes 100 MiB, and under ASGI nothing limits the number of request threads.
MAX_CONCURRENT_HASH_COUNT = 2

_hash_semaphore = Semaphore(MAX_CONCURRENT_HASH_COUNT)


class BoundedArgon2PasswordHasher(Argon2PasswordHasher):
    """Keeps a burst of password guesses from using up the memory or the connection pool."""

    def encode(self, password: str, salt: str) -> str:
        release_connection()
        with _hash_semaphore:
            return super().encode(password, salt)

    def verify(self, password: str, encoded: str) -> bool:
        release_connection()
        with _hash_semaphore:
            return super().verify(password, encoded)
