from datetime import timedelta

from celery import shared_task

from common import attempts
from common.jobs import schedule_periodic_task


@shared_task
def delete_expired_counters_task() -> None:
    attempts.delete_expired_counters()


schedule_periodic_task(delete_expired_counters_task, interval=timedelta(hours=1))
