from datetime import timedelta

from celery import shared_task

from common.jobs import SlowTask, schedule_periodic_task
from mediafiles.abandoned_uploads import discard_abandoned_uploads
from mediafiles.deletion import delete_scheduled_files


@shared_task(base=SlowTask)
def delete_scheduled_files_task() -> None:
    delete_scheduled_files()


@shared_task(base=SlowTask)
def discard_abandoned_uploads_task() -> None:
    discard_abandoned_uploads()


schedule_periodic_task(delete_scheduled_files_task, interval=timedelta(minutes=15))
schedule_periodic_task(discard_abandoned_uploads_task, interval=timedelta(hours=1))
