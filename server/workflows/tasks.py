from datetime import timedelta

from celery import shared_task

from common.jobs import SlowTask, schedule_periodic_task
from workflows.purge import purge_expired_trash
from workflows.resends import process_pending_resends


@shared_task
def resend_entities_task() -> None:
    process_pending_resends()


@shared_task(base=SlowTask)
def purge_trash_task() -> None:
    purge_expired_trash()


schedule_periodic_task(purge_trash_task, interval=timedelta(hours=1))
schedule_periodic_task(resend_entities_task, interval=timedelta(minutes=1))
