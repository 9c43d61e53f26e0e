from threading import Barrier, BrokenBarrierError

import pytest
from django.contrib.auth.hashers import Argon2PasswordHasher

from accounts.hashers import MAX_CONCURRENT_HASH_COUNT, BoundedArgon2PasswordHasher
from tests.concurrency import run_concurrently


def test_password_matches_its_hash():
    hasher = BoundedArgon2PasswordHasher()

    assert hasher.verify("ridge cap 42", hasher.encode("ridge cap 42", hasher.salt()))


def test_hashes_above_the_limit_do_not_run_together(monkeypatch):
    barrier = Barrier(MAX_CONCURRENT_HASH_COUNT + 1, timeout=0.2)
    monkeypatch.setattr(Argon2PasswordHasher, "verify", lambda *args: barrier.wait())

    with pytest.raises(BrokenBarrierError):
        run_concurrently([lambda: BoundedArgon2PasswordHasher().verify("", "")] * barrier.parties)
