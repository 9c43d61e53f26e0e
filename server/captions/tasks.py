from uuid import UUID

from celery import shared_task

from captions.services.transcription import requeue_stalled_transcriptions, transcribe_voice_caption
from common.jobs import schedule_periodic_task
from common.leases import REQUEUE_INTERVAL


@shared_task
def transcribe_voice_caption_task(voice_caption_id: str) -> None:
    transcribe_voice_caption(voice_caption_id=UUID(voice_caption_id))


@shared_task
def requeue_stalled_transcriptions_task() -> None:
    requeue_stalled_transcriptions()


schedule_periodic_task(requeue_stalled_transcriptions_task, interval=REQUEUE_INTERVAL)
