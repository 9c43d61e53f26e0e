from datetime import timedelta

from celery import shared_task

from common.jobs import schedule_periodic_task
from teams.idempotency import delete_expired_records
from teams.services.unsent_captures import delete_stale_counts


@shared_task
def delete_expired_rows_task() -> None:
    delete_expired_records()
    delete_stale_counts()


schedule_periodic_task(delete_expired_rows_task, interval=timedelta(hours=1))
