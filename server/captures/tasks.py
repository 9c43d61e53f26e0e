from datetime import timedelta

from celery import shared_task

from captures.services.rendition_jobs import requeue_stalled_rendition_jobs
from captures.services.renditions import generate_renditions
from common.jobs import SlowTask, schedule_periodic_task


@shared_task
def generate_images_task(job_id: int) -> None:
    generate_renditions(job_id=job_id)


@shared_task(base=SlowTask)
def generate_playback_task(job_id: int) -> None:
    generate_renditions(job_id=job_id)


@shared_task
def requeue_stalled_rendition_jobs_task() -> None:
    requeue_stalled_rendition_jobs()


schedule_periodic_task(requeue_stalled_rendition_jobs_task, interval=timedelta(minutes=1))
