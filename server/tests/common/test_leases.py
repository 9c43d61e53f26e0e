import pytest
from django.utils import timezone

from captions.models import VoiceCaption
from common.leases import STALL_TIMEOUT, claim_job, list_stalled_jobs, update_leased_job
from tests.captions.factories import QueuedVoiceCaptionFactory


@pytest.fixture
def claimed_job():
    return claim_job(VoiceCaption.objects.all(), QueuedVoiceCaptionFactory().id)


def test_job_stalls_after_its_lease(claimed_job, time_machine):
    time_machine.move_to(timezone.now() + claimed_job.lease_duration + STALL_TIMEOUT)

    assert list(list_stalled_jobs(VoiceCaption.objects.all())) == [claimed_job]


def test_renewed_lease_keeps_other_workers_out(claimed_job, time_machine):
    time_machine.move_to(timezone.now() + claimed_job.lease_duration)

    update_leased_job(claimed_job)

    assert claim_job(VoiceCaption.objects.all(), claimed_job.id) is None


def test_lease_cannot_be_renewed_after_another_claim(claimed_job, time_machine):
    time_machine.move_to(timezone.now() + claimed_job.lease_duration)

    claim_job(VoiceCaption.objects.all(), claimed_job.id)

    assert not update_leased_job(claimed_job)
