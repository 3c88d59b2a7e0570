"""Synthetic speech-like audio, encoded as the app records it."""

import io

import av
import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
BIT_RATE = 32_000

PITCH_HZ = 130
HARMONIC_COUNT = 8
SYLLABLES_PER_SECOND = 4
PHRASE_SECONDS = 3.0
PAUSE_SECONDS = 0.7
EDGE_SILENCE_SECONDS = 0.3

Samples = NDArray[np.float32]


def build_sample_audio(duration_seconds: float) -> bytes:
    """Return an m4a file of phrases and short pauses, with silence at both ends."""
    edge = build_silence(EDGE_SILENCE_SECONDS)
    cycle = np.concatenate([synthesize_phrase(PHRASE_SECONDS), build_silence(PAUSE_SECONDS)])
    body = np.resize(cycle, round(duration_seconds * SAMPLE_RATE) - 2 * len(edge))
    return encode_m4a(np.concatenate([edge, body, edge]))


def synthesize_phrase(duration_seconds: float) -> Samples:
    """Return a harmonic tone with the pitch movement and syllable rhythm of a voice."""
    time = np.arange(round(duration_seconds * SAMPLE_RATE)) / SAMPLE_RATE
    pitch = PITCH_HZ * (1 + 0.1 * np.sin(2 * np.pi * 0.7 * time))
    phase = 2 * np.pi * np.cumsum(pitch) / SAMPLE_RATE
    harmonics = np.arange(1, HARMONIC_COUNT + 1)[:, np.newaxis]
    tone = (np.sin(harmonics * phase) / harmonics).sum(axis=0)
    envelope = 0.2 + 0.8 * np.abs(np.sin(np.pi * SYLLABLES_PER_SECOND * time))
    return np.asarray(0.2 * tone * envelope, dtype=np.float32)


def build_silence(duration_seconds: float) -> Samples:
    return np.zeros(round(duration_seconds * SAMPLE_RATE), dtype=np.float32)


def encode_m4a(samples: Samples) -> bytes:
    """Encode mono samples at SAMPLE_RATE as AAC in an MPEG-4 container."""
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis, :], format="fltp", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    buffer = io.BytesIO()
    with av.open(buffer, mode="w", format="ipod") as container:
        stream = container.add_stream("aac", rate=SAMPLE_RATE, layout="mono", bit_rate=BIT_RATE)
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return buffer.getvalue()
