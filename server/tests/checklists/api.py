from uuid import uuid4


def build_item_body(**fields):
    return {"id": str(uuid4()), "title": "Ridge", "type": "photo", "order": 0, **fields}


def build_checklist_body(project, **fields):
    body = {"id": str(uuid4()), "projectId": str(project.id), "name": "Roof inspection"}
    return {**body, "items": [build_item_body()], **fields}


def get_item_path(item):
    return f"/checklists/{item.checklist_id}/items/{item.id}"


def fetch_item(client, item):
    items = client.get(f"/checklists/{item.checklist_id}").json()["items"]
    return next(candidate for candidate in items if candidate["id"] == str(item.id))
