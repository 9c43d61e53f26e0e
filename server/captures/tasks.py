from celery import shared_task

from captures.services.rendition_jobs import requeue_stalled_rendition_jobs
from captures.services.renditions import generate_renditions
from common.jobs import SlowTask, schedule_periodic_task
from common.leases import REQUEUE_INTERVAL

# A video can hold far more frames than the duration in its header implies.
PLAYBACK_TIME_LIMIT_S = 60 * 60


@shared_task
def generate_images_task(job_id: int) -> None:
    generate_renditions(job_id=job_id)


@shared_task(base=SlowTask, time_limit=PLAYBACK_TIME_LIMIT_S)
def generate_playback_task(job_id: int) -> None:
    generate_renditions(job_id=job_id)


@shared_task
def requeue_stalled_rendition_jobs_task() -> None:
    requeue_stalled_rendition_jobs()


schedule_periodic_task(requeue_stalled_rendition_jobs_task, interval=REQUEUE_INTERVAL)
