from typing import Any

import psycopg
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql
from redis import RedisError

from common.health import check_redis

CONNECT_TIMEOUT_S = 5
# The change log's unique constraint uses NULLS NOT DISTINCT.
MIN_SERVER_VERSION = 15_00_00


class Command(BaseCommand):
    help = "Checks that PostgreSQL and Redis answer, and creates the database if it is missing."
    requires_system_checks = ()

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            self.create_missing_database()
        except psycopg.Error as error:
            cause = str(error).splitlines()[0]
            raise CommandError(f"Start PostgreSQL or correct DATABASE_URL: {cause}") from error
        try:
            check_redis()
        except RedisError as error:
            raise CommandError(f"Start Redis or correct REDIS_URL: {error}") from error

    def create_missing_database(self) -> None:
        parameters = connection.get_connection_params()
        name = parameters["dbname"]
        parameters.update(dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_S)
        with psycopg.connect(**parameters) as server:
            if server.info.server_version < MIN_SERVER_VERSION:
                raise CommandError("DATABASE_URL must point to PostgreSQL 15 or newer")
            if not server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
                server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
                self.stdout.write(f"Created database {name}")
