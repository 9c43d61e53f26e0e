from django.db import connection
from django.test.utils import CaptureQueriesContext


def count_queries(function, *args, **kwargs):
    with CaptureQueriesContext(connection) as queries:
        function(*args, **kwargs)
    return len(queries)
