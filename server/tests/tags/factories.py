from tags.services import add_capture_tag


def create_capture_tag(membership, capture, name="Leak"):
    """Tags `capture` through the service, so that the change log and search follow."""
    tag, _ = add_capture_tag(membership=membership, capture_id=capture.id, name=name)
    return tag
