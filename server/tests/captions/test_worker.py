from threading import Event

import pytest
from celery.contrib.testing.worker import start_worker
from celery.signals import task_postrun

from config.celery import app
from tests.captions.factories import VoiceCaptionFactory
from tests.captions.samples import read_recording
from tests.mediafiles.transfers import put_file

TASK_TIMEOUT_S = 60


@pytest.fixture
def task_finished(settings):
    """Runs a Celery worker in a thread, and returns an event that its first task sets."""
    settings.CELERY_TASK_ALWAYS_EAGER = False
    event = Event()

    def set_event(task, **kwargs):
        if not task.request.is_eager:
            event.set()

    task_postrun.connect(set_event)
    with start_worker(app, perform_ping_check=False):
        yield event
    task_postrun.disconnect(set_event)


@pytest.mark.django_db(transaction=True)
def test_worker_transcribes_uploaded_aac_speech(task_finished, member_client, capture):
    path = f"/voice-captions/{VoiceCaptionFactory(capture=capture).id}"

    put_file(member_client, f"{path}/file", read_recording("water stain on ceiling"))

    assert task_finished.wait(TASK_TIMEOUT_S)
    body = member_client.get(path).json()
    assert (body["transcribeState"], body["text"]) == ("done", "water stain on ceiling")
