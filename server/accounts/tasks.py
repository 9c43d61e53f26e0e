from datetime import timedelta

from celery import shared_task

from accounts.services.codes import delete_expired_codes
from accounts.services.sessions import delete_expired_sessions
from common.jobs import schedule_periodic_task


@shared_task
def delete_expired_credentials_task() -> None:
    delete_expired_codes()
    delete_expired_sessions()


schedule_periodic_task(delete_expired_credentials_task, interval=timedelta(hours=1))
