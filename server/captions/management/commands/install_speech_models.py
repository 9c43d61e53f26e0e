from http.client import HTTPException
from typing import Any
from zipfile import BadZipFile

from django.core.management.base import BaseCommand, CommandError, CommandParser

from captions.services.transcription import transcribe_captions_missing_model
from captions.speech.vosk_models import (
    DEFAULT_SOURCE_URL,
    MODEL_NAMES,
    get_model_directory,
    install_model,
    is_model_directory,
)


class Command(BaseCommand):
    help = (
        "Installs the Spanish and French Vosk models into SPEECH_MODEL_ROOT, and transcribes the "
        "voice captions that were waiting for them."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--source",
            default=DEFAULT_SOURCE_URL,
            help="Base URL of the archives, or a directory that holds them, packed or unpacked. "
            "Default: %(default)s",
        )
        parser.add_argument("--language", choices=list(MODEL_NAMES), help="Default: all")

    def handle(self, *args: Any, **options: Any) -> None:
        for language in [options["language"]] if options["language"] else list(MODEL_NAMES):
            model_directory = get_model_directory(language)
            if not is_model_directory(model_directory):
                self.install_from_source(language, options["source"])
            caption_count = transcribe_captions_missing_model(language=language)
            self.stdout.write(
                f"{model_directory} is installed. Waiting captions processed: {caption_count}"
            )

    def install_from_source(self, language: str, source: str) -> None:
        self.stdout.write(f"Installing {MODEL_NAMES[language]} from {source}")
        try:
            install_model(language, source)
        except (OSError, HTTPException, BadZipFile) as error:
            message = f"Cannot install {MODEL_NAMES[language]} from {source}: {error}"
            raise CommandError(message) from error
