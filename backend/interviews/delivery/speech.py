"""Detection of speech and pauses in a recording.

Thresholds are relative to the recording's own noise floor and speech level, so the result does
not depend on the microphone's gain.
"""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from interviews.delivery.decoding import SAMPLE_RATE, Samples
from interviews.delivery.errors import AudioError, AudioErrorCode

MIN_PAUSE_SECONDS = 0.5

FRAMES_PER_SECOND = 100
WINDOW_SAMPLE_COUNT = 256
MEDIAN_FILTER_FRAME_COUNT = 5
# Most of a vowel's energy. Hum, traffic and handling noise are lower; hiss and breath are higher.
SPEECH_BAND_HZ = (250, 1200)

DIGITAL_SILENCE_DB = -100.0
NOISE_PERCENTILE = 15
SPEECH_PERCENTILE = 90

# A recording contains speech when this many frames exceed both levels.
MIN_SPEECH_FRAME_COUNT = 25
MIN_SPEECH_LEVEL_DB = -70.0
MIN_SIGNAL_TO_NOISE_DB = 6.0

# A frame is sound when it is above the noise floor, and not far below the speech level.
MIN_NOISE_MARGIN_DB = 2.5
NOISE_MARGIN_FRACTION = 0.2  # Of the signal-to-noise ratio.
SPEECH_RANGE_DB = 30.0
PEAK_MARGIN_DB = 1.5  # A run of such frames must also peak this far above their threshold.

MAX_GAP_IN_SEGMENT_SECONDS = 0.25
MIN_SEGMENT_SECONDS = 0.1  # A shorter isolated sound is a click or a tap on the phone.

FloatArray = NDArray[np.float32]


@dataclass(frozen=True)
class Interval:
    start_seconds: float
    end_seconds: float

    @property
    def duration_seconds(self) -> float:
        return round(self.end_seconds - self.start_seconds, 2)


@dataclass(frozen=True)
class SpeechTiming:
    speaking_seconds: float  # From the first word to the last, including pauses.
    pauses: tuple[Interval, ...]


def measure_speech(samples: Samples) -> SpeechTiming:
    """Return the speaking time and pauses of samples, or raise AudioError if nobody speaks."""
    segments = _find_speech_segments(samples)
    if not segments:
        raise AudioError(AudioErrorCode.NO_SPEECH, "the recording contains no speech")
    gaps = [Interval(left.end_seconds, right.start_seconds) for left, right in pairwise(segments)]
    span = Interval(segments[0].start_seconds, segments[-1].end_seconds)
    return SpeechTiming(
        speaking_seconds=span.duration_seconds,
        pauses=tuple(gap for gap in gaps if gap.duration_seconds >= MIN_PAUSE_SECONDS),
    )


def _find_speech_segments(samples: Samples) -> list[Interval]:
    if len(samples) < WINDOW_SAMPLE_COUNT:
        return []
    levels = _calculate_levels(samples)
    threshold = _calculate_threshold(levels)
    if threshold is None:
        return []
    sounds = [
        Interval(start / FRAMES_PER_SECOND, end / FRAMES_PER_SECOND)
        for start, end in _find_runs(levels > threshold)
        if levels[start:end].max() > threshold + PEAK_MARGIN_DB
    ]
    segments = _merge_close_intervals(sounds)
    return [segment for segment in segments if segment.duration_seconds >= MIN_SEGMENT_SECONDS]


def _calculate_levels(samples: Samples) -> FloatArray:
    """Return each frame's median-filtered power in SPEECH_BAND_HZ, in dBFS."""
    window = np.hanning(WINDOW_SAMPLE_COUNT).astype(np.float32)
    window *= np.sqrt(2 / (WINDOW_SAMPLE_COUNT * np.sum(window**2)))
    frames = sliding_window_view(samples, WINDOW_SAMPLE_COUNT)[:: SAMPLE_RATE // FRAMES_PER_SECOND]
    start_bin, end_bin = (hz * WINDOW_SAMPLE_COUNT // SAMPLE_RATE for hz in SPEECH_BAND_HZ)
    magnitudes = np.abs(np.fft.rfft(frames * window)[:, start_bin:end_bin])
    levels = 10 * np.log10(np.square(magnitudes).sum(axis=1) + np.finfo(np.float32).tiny)
    padded_levels = np.pad(levels, MEDIAN_FILTER_FRAME_COUNT // 2, mode="edge")
    medians = np.median(sliding_window_view(padded_levels, MEDIAN_FILTER_FRAME_COUNT), axis=1)
    return np.asarray(np.maximum(medians, DIGITAL_SILENCE_DB), dtype=np.float32)


def _calculate_threshold(levels: FloatArray) -> float | None:
    """Return the level between sound and background, or None if the level is steady."""
    noise_level = _estimate_noise_level(levels)
    speech_levels = levels[levels > max(noise_level + MIN_SIGNAL_TO_NOISE_DB, MIN_SPEECH_LEVEL_DB)]
    if len(speech_levels) < MIN_SPEECH_FRAME_COUNT:
        return None
    speech_level = float(np.percentile(speech_levels, SPEECH_PERCENTILE))
    noise_margin = max(MIN_NOISE_MARGIN_DB, NOISE_MARGIN_FRACTION * (speech_level - noise_level))
    return max(noise_level + noise_margin, speech_level - SPEECH_RANGE_DB)


def _estimate_noise_level(levels: FloatArray) -> float:
    """Skip the digital silence that a microphone delivers while it starts."""
    first_live_index = int(np.argmax(levels > DIGITAL_SILENCE_DB))
    return float(np.percentile(levels[first_live_index:], NOISE_PERCENTILE))


def _find_runs(mask: NDArray[np.bool_]) -> list[tuple[int, int]]:
    """Return the start and exclusive end index of each run of True."""
    edges = np.flatnonzero(np.diff(mask, prepend=False, append=False)).tolist()
    return list(zip(edges[::2], edges[1::2], strict=True))


def _merge_close_intervals(intervals: list[Interval]) -> list[Interval]:
    merged: list[Interval] = []
    for interval in intervals:
        if merged and interval.start_seconds - merged[-1].end_seconds < MAX_GAP_IN_SEGMENT_SECONDS:
            merged[-1] = Interval(merged[-1].start_seconds, interval.end_seconds)
        else:
            merged.append(interval)
    return merged
