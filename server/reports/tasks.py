from uuid import UUID

from celery import shared_task

from common.jobs import SlowTask, schedule_periodic_task
from common.leases import REQUEUE_INTERVAL
from documents.recovery import requeue_stalled_jobs
from reports import services
from reports.models import Report


@shared_task(base=SlowTask)
def generate_report_task(report_id: str) -> None:
    services.generate_report(report_id=UUID(report_id))


@shared_task
def requeue_stalled_reports_task() -> None:
    requeue_stalled_jobs(jobs=Report.objects.all(), task=generate_report_task)


schedule_periodic_task(requeue_stalled_reports_task, interval=REQUEUE_INTERVAL)
