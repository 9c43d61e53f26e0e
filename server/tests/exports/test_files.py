import pytest
from django.utils import timezone

from captures.models import Capture
from tests.attachments.factories import UploadedAttachmentFactory
from tests.captions.factories import TranscribedVoiceCaptionFactory, VoiceCaptionFactory
from tests.captures.factories import CaptureFactory, CommentFactory, UploadedAnnotationFactory
from tests.exports.archives import TIME_STEM, create_timed_capture, create_zip, list_paths
from tests.mediafiles.factories import store_team_file
from tests.mediafiles.samples import build_image, build_noise_image
from tests.projects.factories import ProjectFactory
from tests.reports.factories import ReadyReportFactory


def test_original_is_stored_byte_for_byte(viewer_client, project):
    content = build_noise_image()
    create_timed_capture(project, content=content, caption="Water stain")

    archive = create_zip(viewer_client, project)

    assert archive.read(f"Photos/{TIME_STEM} Water stain.jpg") == content


def test_video_is_included(viewer_client, project):
    create_timed_capture(project, kind="video", content=b"clip")

    assert create_zip(viewer_client, project).read(f"Photos/{TIME_STEM}.mp4") == b"clip"


def test_annotated_copy_is_beside_its_original(viewer_client, project):
    UploadedAnnotationFactory(capture=create_timed_capture(project))

    paths = list_paths(create_zip(viewer_client, project), "Photos")

    assert paths == [f"Photos/{TIME_STEM}.jpg", f"Photos/{TIME_STEM} (annotated).jpg"]


def test_jpeg_copy_is_beside_an_original_in_another_format(viewer_client, team, project):
    jpeg_key = store_team_file(team, build_image())
    create_timed_capture(project, content=build_image(image_format="HEIF"), jpeg_key=jpeg_key)

    paths = list_paths(create_zip(viewer_client, project), "Photos")

    assert paths == [f"Photos/{TIME_STEM}.heic", f"Photos/{TIME_STEM}.jpg"]


def test_uploaded_caption_audio_is_beside_its_photo(viewer_client, project):
    capture = create_timed_capture(project)
    TranscribedVoiceCaptionFactory(capture=capture, content_type="audio/mp4")
    VoiceCaptionFactory(capture=capture)

    paths = list_paths(create_zip(viewer_client, project), "Photos")

    assert paths == [f"Photos/{TIME_STEM}.jpg", f"Photos/{TIME_STEM} (voice).m4a"]


def test_area_and_stage_become_directories(viewer_client, project):
    create_timed_capture(project, area="../North slope", stage="before")

    paths = list_paths(create_zip(viewer_client, project), "Photos")

    assert paths == [f"Photos/North slope/1 Before/{TIME_STEM}.jpg"]


def test_names_that_differ_only_by_case_are_numbered(viewer_client, project):
    create_timed_capture(project, caption="leak")
    create_timed_capture(project, caption="LEAK")

    paths = list_paths(create_zip(viewer_client, project), "Photos")

    expected_paths = [f"photos/{TIME_STEM} leak.jpg", f"photos/{TIME_STEM} leak (2).jpg"]
    assert [path.lower() for path in paths] == expected_paths


def test_longest_names_give_a_path_that_windows_can_extract(viewer_client, team):
    project = ProjectFactory(team=team, name="P" * 80)
    capture = create_timed_capture(project, area="A" * 80, stage="before", caption="C" * 2000)
    UploadedAnnotationFactory(capture=capture)

    assert max(map(len, create_zip(viewer_client).namelist())) <= 170


def test_report_is_included(viewer_client, project):
    ReadyReportFactory(project=project, content=b"%PDF-report")

    archive = create_zip(viewer_client, project)

    assert [archive.read(path) for path in list_paths(archive, "Reports")] == [b"%PDF-report"]


@pytest.mark.parametrize(
    ("name", "expected_path"),
    [("Permit.pdf", "Files/Permit.pdf"), ("../x", "Files/x"), ("CON.txt", "Files/CON_.txt")],
)
def test_project_file_is_included_under_a_safe_name(viewer_client, project, name, expected_path):
    UploadedAttachmentFactory(project=project, name=name, content=b"permit")

    assert create_zip(viewer_client, project).read(expected_path) == b"permit"


def test_team_only_capture_is_left_out_by_default(viewer_client, project):
    create_timed_capture(project, is_internal=True)

    assert list_paths(create_zip(viewer_client, project), "Photos") == []


def test_team_only_capture_is_included_on_request(viewer_client, project):
    create_timed_capture(project, is_internal=True)

    archive = create_zip(viewer_client, project, withInternal=True)

    assert list_paths(archive, "Photos") == [f"Photos/{TIME_STEM}.jpg"]


def test_only_uploaded_live_captures_of_the_project_are_included(viewer_client, team, project):
    CaptureFactory(project=project)
    create_timed_capture(project, deleted_at=timezone.now())
    create_timed_capture(ProjectFactory(team=team))

    assert list_paths(create_zip(viewer_client, project), "Photos") == []


def test_comments_stay_out(viewer_client, project):
    comment = CommentFactory(capture=create_timed_capture(project))

    archive = create_zip(viewer_client, project, withInternal=True)

    assert comment.text.encode() not in b"".join(map(archive.read, archive.namelist()))


def test_export_of_all_holds_the_live_projects_of_the_team(viewer_client, team):
    ProjectFactory(team=team, name="Active", address="")
    ProjectFactory(team=team, name="Archived", address="", status="archived")
    ProjectFactory(team=team, name="Deleted", deleted_at=timezone.now())
    ProjectFactory(name="Other team")

    paths = create_zip(viewer_client).namelist()

    assert paths == ["Active/index.html", "Archived/index.html", "index.html", "manifest.csv"]


def test_project_directory_is_named_by_street_and_job(viewer_client, team):
    ProjectFactory(team=team, name="Re-roof", address="12 Oak St, Denver, CO")

    assert "12 Oak St - Re-roof/index.html" in create_zip(viewer_client).namelist()


def test_projects_get_distinct_directories(viewer_client, team):
    for name in ["CON", "CON", "manifest.csv"]:
        ProjectFactory(team=team, name=name, address="")

    paths = create_zip(viewer_client).namelist()

    assert paths[:3] == ["CON_/index.html", "CON_ (2)/index.html", "manifest.csv (2)/index.html"]


def test_capture_that_moves_to_a_finished_project_is_exported(viewer_client, team, monkeypatch):
    first_project = ProjectFactory(team=team, name="A", address="")
    create_timed_capture(ProjectFactory(team=team, name="B", address=""))
    # The index page is the last step of a project.
    monkeypatch.setattr(
        "exports.project_entries.write_project_index",
        lambda *args: Capture.objects.update(project=first_project),
    )

    assert f"B/Photos/{TIME_STEM}.jpg" in create_zip(viewer_client).namelist()
