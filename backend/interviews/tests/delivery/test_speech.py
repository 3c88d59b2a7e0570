import numpy as np
import pytest

from dev.sample_audio import SAMPLE_RATE, build_silence, encode_m4a, synthesize_phrase
from interviews.delivery.decoding import decode_audio
from interviews.delivery.errors import AudioError
from interviews.delivery.speech import measure_speech
from interviews.tests.audio import build_noise


def measure_recording(samples):
    return measure_speech(decode_audio(encode_m4a(samples.astype(np.float32))).samples)


def build_answer(*, pause_seconds):
    """Return two 2-second phrases around a pause, with 1 second of silence at each end."""
    edge, phrase = build_silence(1), synthesize_phrase(2)
    return np.concatenate([edge, phrase, build_silence(pause_seconds), phrase, edge])


@pytest.mark.parametrize(
    ("gain", "noise_amplitude"),
    [
        pytest.param(1, 0, id="clean"),
        pytest.param(0.1, 0, id="20 dB lower"),
        pytest.param(1, 0.01, id="20 dB SNR"),
    ],
)
def test_measures_speaking_time_and_pauses_between_first_and_last_word(gain, noise_amplitude):
    samples = gain * build_answer(pause_seconds=1) + build_noise(7, noise_amplitude)

    timing = measure_recording(samples)

    assert timing.speaking_seconds == pytest.approx(5, abs=0.1)
    assert [pause.duration_seconds for pause in timing.pauses] == [pytest.approx(1, abs=0.1)]


def test_a_short_gap_is_not_a_pause():
    assert measure_recording(build_answer(pause_seconds=0.3)).pauses == ()


def test_a_tap_before_the_first_word_is_not_speech():
    samples = build_answer(pause_seconds=1)
    tap = build_noise(0.02, 0.3)
    samples[1600 : 1600 + len(tap)] = tap

    assert measure_recording(samples).speaking_seconds == pytest.approx(5, abs=0.1)


@pytest.mark.parametrize(
    "samples",
    [
        pytest.param(build_silence(2), id="silence"),
        pytest.param(build_silence(0.01), id="one frame"),
        pytest.param(build_noise(3, 0.1), id="steady noise"),
        pytest.param(0.3 * np.sin(np.arange(2 * SAMPLE_RATE) / 5), id="steady tone"),
        pytest.param(
            np.concatenate([build_silence(0.5), build_noise(1.5, 0.01)]),
            id="room noise after microphone startup",
        ),
    ],
)
def test_rejects_a_recording_without_speech(samples):
    with pytest.raises(AudioError) as raised:
        measure_recording(samples)

    assert raised.value.code == "no_speech"
