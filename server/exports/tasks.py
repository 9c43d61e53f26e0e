from datetime import timedelta
from uuid import UUID

from celery import shared_task

from common.jobs import SlowTask, schedule_periodic_task
from common.leases import REQUEUE_INTERVAL
from documents.recovery import requeue_stalled_jobs
from exports import services
from exports.models import ExportJob


@shared_task(base=SlowTask)
def generate_export_task(export_id: str) -> None:
    services.generate_export(export_id=UUID(export_id))


@shared_task
def requeue_stalled_exports_task() -> None:
    requeue_stalled_jobs(jobs=ExportJob.objects.all(), task=generate_export_task)


@shared_task
def delete_obsolete_exports_task() -> None:
    services.delete_obsolete_exports()


schedule_periodic_task(requeue_stalled_exports_task, interval=REQUEUE_INTERVAL)
schedule_periodic_task(delete_obsolete_exports_task, interval=timedelta(minutes=15))
