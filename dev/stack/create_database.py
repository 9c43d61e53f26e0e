"""Create the database that DATABASE_URL names, or exit with a one-line message."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_S = 5


def create_database(database_url: str, *, drop_existing: bool) -> None:
    name = str(conninfo_to_dict(database_url)["dbname"])
    identifier = sql.Identifier(name)
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_S
    ) as connection:
        if drop_existing:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


if __name__ == "__main__":
    try:
        create_database(os.environ["DATABASE_URL"], drop_existing="--drop-existing" in sys.argv)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not usable: start it, or set DATABASE_URL in .env ({cause}).")
