from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection, transaction


def release_connection() -> None:
    """Return this thread's connection to the pool before slow I/O, unless it is in use."""
    if not connection.in_atomic_block:
        connection.close()


@contextmanager
def open_snapshot() -> Iterator[None]:
    """Make all queries in the block see the database as of the first one."""
    if connection.in_atomic_block:
        yield
        return
    with transaction.atomic():
        with connection.cursor() as cursor:
            cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
        yield
