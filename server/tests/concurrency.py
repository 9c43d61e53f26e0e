from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

TIMEOUT_S = 30


def run_concurrently(functions):
    """Starts `functions` together, each on its own database connection; returns their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait(TIMEOUT_S)
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
