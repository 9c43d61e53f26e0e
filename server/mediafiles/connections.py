from django.db import connection


def release_database_connection() -> None:
    """Return the thread's connection to the pool, so that a long transfer does not hold it.

    The next query takes a connection again.
    """
    if not connection.in_atomic_block:
        connection.close()
