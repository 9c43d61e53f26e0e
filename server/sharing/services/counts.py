from django.db.models import F

from sharing.models import ShareLink


def increment_view_count(*, link: ShareLink) -> None:
    ShareLink.objects.filter(id=link.id).update(view_count=F("view_count") + 1)


def increment_download_count(*, link: ShareLink) -> None:
    ShareLink.objects.filter(id=link.id).update(download_count=F("download_count") + 1)
