"""Installs the Vosk models, which their makers publish as ZIP archives and not as packages."""

import shutil
import tempfile
from pathlib import Path
from urllib.request import urlopen
from zipfile import ZipFile

from django.conf import settings

DEFAULT_SOURCE_URL = "https://alphacephei.com/vosk/models"
MODEL_NAMES = {"es": "vosk-model-small-es-0.42", "fr": "vosk-model-small-fr-0.22"}
# The locations of the acoustic model in Vosk's current and earlier directory layouts.
ACOUSTIC_MODEL_PATHS = ["am/final.mdl", "final.mdl"]
DOWNLOAD_TIMEOUT_S = 60


def get_model_directory(language: str) -> Path:
    return Path(settings.SPEECH_MODEL_ROOT) / MODEL_NAMES[language]


def is_model_directory(directory: Path) -> bool:
    return any((directory / path).is_file() for path in ACOUSTIC_MODEL_PATHS)


def install_model(language: str, source: str) -> None:
    """Install the model from `source`, a base URL or a directory, with one atomic rename."""
    model_directory = get_model_directory(language)
    model_directory.parent.mkdir(parents=True, exist_ok=True)
    with tempfile.TemporaryDirectory(dir=model_directory.parent) as staging_root:
        staged_directory = Path(staging_root) / model_directory.name
        if source.startswith(("https://", "http://")):
            _download_model(source, staged_directory)
        else:
            _copy_model(Path(source), staged_directory)
        if not is_model_directory(staged_directory):
            raise FileNotFoundError(f"{model_directory.name} from {source} holds no acoustic model")
        staged_directory.rename(model_directory)


def _download_model(base_url: str, output_directory: Path) -> None:
    url = f"{base_url.rstrip('/')}/{output_directory.name}.zip"
    archive_path = output_directory.parent / "download.zip"
    with urlopen(url, timeout=DOWNLOAD_TIMEOUT_S) as response, archive_path.open("wb") as archive:
        shutil.copyfileobj(response, archive)
    _extract_model(archive_path, output_directory)


def _copy_model(source_root: Path, output_directory: Path) -> None:
    unpacked_directory = source_root / output_directory.name
    if unpacked_directory.is_dir():
        shutil.copytree(unpacked_directory, output_directory)
    else:
        _extract_model(source_root / f"{output_directory.name}.zip", output_directory)


def _extract_model(archive_path: Path, output_directory: Path) -> None:
    # An archive holds one directory, which has the model's name.
    with ZipFile(archive_path) as archive:
        archive.extractall(output_directory.parent)
