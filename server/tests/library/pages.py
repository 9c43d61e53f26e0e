from uuid import UUID


def fetch_library_ids(client, **query):
    """Returns the capture ids of every page of GET /library."""
    capture_ids = []
    while True:
        response = client.get("/library", query)
        assert response.status_code == 200, response.json()
        page = response.json()
        capture_ids += [UUID(capture["id"]) for capture in page["results"]]
        if page["nextCursor"] is None:
            return capture_ids
        query["cursor"] = page["nextCursor"]
