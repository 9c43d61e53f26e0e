"""Exit with a one-line message unless Redis answers at REDIS_URL."""

import os
import sys
from urllib.parse import urlsplit

import redis

CONNECT_TIMEOUT_S = 5


def check_redis(redis_url: str) -> None:
    try:
        redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_S).ping()
    except (redis.RedisError, ValueError):
        address = urlsplit(redis_url).netloc.rpartition("@")[2]
        sys.exit(f"Redis does not answer at {address}: start it, or set REDIS_URL in .env.")


if __name__ == "__main__":
    check_redis(os.environ["REDIS_URL"])
