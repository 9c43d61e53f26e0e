import shutil
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import pytest
from django.core.management import CommandError, call_command

from captions.speech.vosk_models import MODEL_NAMES, get_model_directory, is_model_directory
from tests.captions.factories import FailedVoiceCaptionFactory
from tests.captions.samples import write_vosk_model


@pytest.fixture
def unpacked_root(tmp_path):
    for language in MODEL_NAMES:
        write_vosk_model(tmp_path / "unpacked", language)
    return tmp_path / "unpacked"


@pytest.fixture
def archive_root(tmp_path, unpacked_root):
    for model_name in MODEL_NAMES.values():
        shutil.make_archive(tmp_path / "archives" / model_name, "zip", unpacked_root, model_name)
    return tmp_path / "archives"


@pytest.fixture
def archive_url(archive_root, monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    handler = partial(SimpleHTTPRequestHandler, directory=archive_root)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


def install_models(source, **options):
    call_command("install_speech_models", source=str(source), **options)


def list_installed_languages():
    return [name for name in MODEL_NAMES if is_model_directory(get_model_directory(name))]


@pytest.mark.parametrize("source_fixture", ["archive_url", "archive_root", "unpacked_root"])
def test_both_models_are_installed_from_the_source(request, source_fixture):
    install_models(request.getfixturevalue(source_fixture))

    assert list_installed_languages() == ["es", "fr"]


def test_language_option_installs_one_model(archive_root):
    install_models(archive_root, language="fr")

    assert list_installed_languages() == ["fr"]


def test_installed_model_is_not_fetched_again(archive_root):
    install_models(archive_root)
    shutil.rmtree(archive_root)

    install_models(archive_root)

    assert list_installed_languages() == ["es", "fr"]


def test_failed_download_names_the_model_and_the_status(archive_url):
    with pytest.raises(CommandError, match=r"vosk-model-small-es-0\.42.*404"):
        install_models(f"{archive_url}/absent")


def test_truncated_archive_leaves_no_file(archive_url, archive_root, speech_model_root):
    archive_path = archive_root / f"{MODEL_NAMES['es']}.zip"
    archive_path.write_bytes(archive_path.read_bytes()[:100])

    with pytest.raises(CommandError):
        install_models(archive_url)

    assert list(speech_model_root.iterdir()) == []


def test_directory_without_an_acoustic_model_is_refused(unpacked_root):
    shutil.rmtree(unpacked_root / MODEL_NAMES["es"] / "am")

    with pytest.raises(CommandError, match="holds no acoustic model"):
        install_models(unpacked_root)


def test_waiting_caption_is_transcribed(archive_root, vosk_recognizer, capture):
    FailedVoiceCaptionFactory(capture=capture, language="es", failure_reason="model_missing")

    install_models(archive_root)

    capture.refresh_from_db()
    assert capture.caption == "en el techo"


def test_caption_that_failed_for_another_reason_stays_failed(archive_root, vosk_recognizer):
    voice_caption = FailedVoiceCaptionFactory(language="es", failure_reason="silence")

    install_models(archive_root)

    voice_caption.refresh_from_db()
    assert voice_caption.transcribe_state == "failed"
