"""Drop the database that DATABASE_URL names."""

import os

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(conninfo_to_dict(database_url)["dbname"]))
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(name))


if __name__ == "__main__":
    drop_database(os.environ["DATABASE_URL"])
