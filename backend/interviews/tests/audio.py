"""Audio fixtures."""

import io
import wave

import numpy as np

from dev.sample_audio import SAMPLE_RATE


def encode_wav(samples, sample_rate=SAMPLE_RATE, channel_count=1):
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setnchannels(channel_count)
        writer.setsampwidth(2)
        writer.setframerate(sample_rate)
        writer.writeframes((np.repeat(samples, channel_count) * 32767).astype("<i2").tobytes())
    return buffer.getvalue()


def build_noise(duration_seconds, amplitude):
    sample_count = round(duration_seconds * SAMPLE_RATE)
    return amplitude * np.random.default_rng(seed=1).standard_normal(sample_count, np.float32)
