"""The Delivery score: a weighted mean of pace, filler and pause scores."""

from dataclasses import dataclass
from enum import StrEnum, auto

import numpy as np

from interviews.delivery.fillers import count_fillers
from interviews.delivery.pace import count_words
from interviews.delivery.speech import SpeechTiming

MIN_IDEAL_PACE = 120
MAX_IDEAL_PACE = 160

# Each curve maps a measurement to a score; values between two points are interpolated.
PACE_CURVE = {40: 0, MIN_IDEAL_PACE: 100, MAX_IDEAL_PACE: 100, 240: 0}
FILLERS_PER_100_WORDS_CURVE = {1: 100, 5: 60, 15: 0}
LONGEST_PAUSE_SECONDS_CURVE = {2: 100, 8: 0}
PAUSE_PERCENT_CURVE = {25: 100, 65: 0}

PACE_WEIGHT = 0.4
FILLER_WEIGHT = 0.35
PAUSE_WEIGHT = 0.25


class PaceRating(StrEnum):
    SLOW = auto()
    IDEAL = auto()
    FAST = auto()


@dataclass(frozen=True)
class Delivery:
    score: int
    speaking_seconds: float
    words_per_minute: int
    filler_count: int
    pause_count: int
    longest_pause_seconds: float

    @property
    def pace_rating(self) -> PaceRating:
        if self.words_per_minute < MIN_IDEAL_PACE:
            return PaceRating.SLOW
        return PaceRating.FAST if self.words_per_minute > MAX_IDEAL_PACE else PaceRating.IDEAL


def score_delivery(timing: SpeechTiming, transcript: str, language: str) -> Delivery:
    """Score a recording from its timing and a verbatim transcript of at least one word."""
    word_count = count_words(transcript, language)
    words_per_minute = round(60 * word_count / timing.speaking_seconds)
    filler_count = count_fillers(transcript, language)
    pause_durations = [pause.duration_seconds for pause in timing.pauses]
    longest_pause_seconds = max(pause_durations, default=0.0)

    pace_score = _interpolate_score(PACE_CURVE, words_per_minute)
    filler_score = _interpolate_score(FILLERS_PER_100_WORDS_CURVE, 100 * filler_count / word_count)
    pause_percent = 100 * sum(pause_durations) / timing.speaking_seconds
    pause_score = min(
        _interpolate_score(LONGEST_PAUSE_SECONDS_CURVE, longest_pause_seconds),
        _interpolate_score(PAUSE_PERCENT_CURVE, pause_percent),
    )
    score = PACE_WEIGHT * pace_score + FILLER_WEIGHT * filler_score + PAUSE_WEIGHT * pause_score
    return Delivery(
        score=round(score),
        speaking_seconds=timing.speaking_seconds,
        words_per_minute=words_per_minute,
        filler_count=filler_count,
        pause_count=len(pause_durations),
        longest_pause_seconds=longest_pause_seconds,
    )


def _interpolate_score(curve: dict[int, int], value: float) -> float:
    return float(np.interp(value, list(curve), list(curve.values())))
