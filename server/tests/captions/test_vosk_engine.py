import pytest
import vosk

from captions.errors import TranscriptionError
from captions.speech.audio import encode_pcm16
from captions.speech.vosk_engine import CHUNK_SAMPLES, transcribe_with_vosk
from tests.captions.samples import build_noise, write_vosk_model

SEGMENT = build_noise(sample_count=CHUNK_SAMPLES + 100, amplitude=0.1)


def test_language_selects_the_model_directory(vosk_recognizer, speech_model_root):
    transcribe_with_vosk([SEGMENT], "fr")

    expected_path = str(speech_model_root / "vosk-model-small-fr-0.22")
    vosk.Model.assert_called_once_with(model_path=expected_path)


def test_recognizer_receives_all_audio_as_16_khz_pcm(vosk_recognizer):
    transcribe_with_vosk([SEGMENT], "es")

    vosk.KaldiRecognizer.assert_called_once_with(vosk.Model.return_value, 16_000)
    chunks = [call.args[0] for call in vosk_recognizer.AcceptWaveform.call_args_list]
    assert b"".join(chunks) == encode_pcm16(SEGMENT)


def test_utterances_before_the_final_one_are_kept(vosk_recognizer):
    vosk_recognizer.AcceptWaveform.side_effect = [1, 0]
    vosk_recognizer.Result.return_value = '{"text": "daño"}'

    assert transcribe_with_vosk([SEGMENT], "es") == "daño en el techo"


def test_empty_utterances_give_no_text(vosk_recognizer):
    vosk_recognizer.FinalResult.return_value = '{"text": ""}'

    assert transcribe_with_vosk([SEGMENT, SEGMENT], "es") == ""


def test_model_that_vosk_cannot_load_fails_with_model_missing(speech_model_root):
    write_vosk_model(speech_model_root, "es")

    with pytest.raises(TranscriptionError) as error_info:
        transcribe_with_vosk([SEGMENT], "es")

    assert error_info.value.reason == "model_missing"
