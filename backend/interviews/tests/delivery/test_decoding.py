import numpy as np
import pytest

from dev.sample_audio import build_sample_audio, build_silence, synthesize_phrase
from interviews.delivery.decoding import decode_audio
from interviews.delivery.errors import AudioError
from interviews.delivery.speech import measure_speech
from interviews.tests.audio import encode_wav


def get_error_code(content):
    try:
        measure_speech(decode_audio(content).samples)
    except AudioError as error:
        return error.code
    return None


def mutate_bytes(content, seed):
    generator = np.random.default_rng(seed)
    mutated = np.frombuffer(content, np.uint8).copy()
    mutated[generator.integers(len(content), size=20)] = generator.integers(256, size=20)
    return mutated.tobytes()


def test_decodes_the_format_that_the_app_records():
    audio = decode_audio(build_sample_audio(2))

    assert audio.extension == "m4a"
    assert audio.duration_seconds == pytest.approx(2, abs=0.15)


def test_decodes_stereo_wav_at_another_sample_rate():
    audio = decode_audio(encode_wav(np.zeros(44_100), sample_rate=44_100, channel_count=2))

    assert audio.extension == "wav"
    assert audio.duration_seconds == pytest.approx(1, abs=0.01)


def test_accepts_a_recorder_that_stops_slightly_late():
    assert decode_audio(encode_wav(build_silence(181))).duration_seconds == 181


def test_rejects_overlong_audio():
    assert get_error_code(encode_wav(build_silence(190))) == "audio_too_long"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"%PDF-1.7 not audio", id="other file type"),
        pytest.param(encode_wav(np.zeros(0)), id="no samples"),
        pytest.param(encode_wav(np.zeros(1000), sample_rate=192_000), id="sample rate"),
        pytest.param(encode_wav(np.zeros(1000), channel_count=8), id="channel count"),
    ],
)
def test_rejects_undecodable_content(content):
    assert get_error_code(content) == "invalid_audio"


def test_rejects_an_unfinalized_recording():
    assert get_error_code(build_sample_audio(2)[:3000]) == "invalid_audio"


def test_rejects_a_header_that_declares_millions_of_packets():
    content = bytearray(build_sample_audio(2))
    count_offset = content.rindex(b"stsz") + 12
    content[count_offset : count_offset + 4] = (10_000_000).to_bytes(4)

    with pytest.raises(AudioError, match="MAX_DECLARED_PACKET_COUNT"):
        decode_audio(bytes(content))


def test_rejects_a_playlist_that_names_another_file(tmp_path, monkeypatch):
    (tmp_path / "other.wav").write_bytes(encode_wav(synthesize_phrase(2)))
    monkeypatch.chdir(tmp_path)

    assert get_error_code(b"ffconcat version 1.0\nfile other.wav\n") == "invalid_audio"


def test_mutated_audio_decodes_or_raises_a_typed_error():
    content = build_sample_audio(1.5)

    codes = {get_error_code(mutate_bytes(content, seed)) for seed in range(100)}

    assert codes <= {None, "invalid_audio", "audio_too_long", "no_speech"}
