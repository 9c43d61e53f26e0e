from datetime import timedelta

from celery import shared_task

from common.jobs import schedule_periodic_task
from workflows.resends import process_pending_resends


@shared_task
def resend_entities() -> None:
    process_pending_resends()


schedule_periodic_task(resend_entities, interval=timedelta(minutes=1))
