import json

from common.renderers import JsonRenderer


def render_and_parse(data):
    return json.loads(JsonRenderer().render(data))


def test_nested_keys_are_camelized():
    data = {"voice_captions": [{"upload_state": "not_a_key"}]}

    assert render_and_parse(data) == {"voiceCaptions": [{"uploadState": "not_a_key"}]}


def test_keys_of_a_stored_document_are_unchanged():
    data = {"layer": {"stroke_width": 4}}

    assert render_and_parse(data) == data


def test_no_data_renders_an_empty_body():
    assert JsonRenderer().render(None) == b""
