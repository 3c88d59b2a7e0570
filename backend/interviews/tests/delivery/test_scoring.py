import pytest

from interviews.delivery.pace import count_words
from interviews.delivery.scoring import score_delivery
from interviews.delivery.speech import Interval, SpeechTiming

ONE_MINUTE = SpeechTiming(speaking_seconds=60, pauses=())


@pytest.mark.parametrize(
    ("language", "transcript", "expected_count"),
    [
        ("en", "I'm a well-known lead — really... yes", 6),
        ("fr", "Pourquoi ? Parce que !", 3),
        ("hi", "मैंने टीम संभाली।", 3),
        ("zh", "我负责这个项目的Python。", 6),
        ("ja", "きょうは、コンピューターをつかった。", 5),
        ("ko", "저는 예산을 관리했고 팀을 이끌어서 성과를 냈어요", 10),
        ("en", "... !", 0),
    ],
)
def test_counts_words_or_their_equivalent(language, transcript, expected_count):
    assert count_words(transcript, language) == pytest.approx(expected_count)


@pytest.mark.parametrize(
    ("word_count", "expected_score"),
    [(40, 60), (80, 80), (120, 100), (160, 100), (200, 80), (300, 60)],
)
def test_score_falls_outside_the_ideal_pace(word_count, expected_score):
    delivery = score_delivery(ONE_MINUTE, "word " * word_count, "en")

    assert (delivery.words_per_minute, delivery.score) == (word_count, expected_score)


def test_fillers_lower_the_score():
    delivery = score_delivery(ONE_MINUTE, "word " * 133 + "um " * 7, "en")

    assert (delivery.filler_count, delivery.score) == (7, 86)


def test_a_long_pause_lowers_the_score():
    timing = SpeechTiming(speaking_seconds=60, pauses=(Interval(5, 6), Interval(20, 28)))

    delivery = score_delivery(timing, "word " * 140, "en")

    assert (delivery.pause_count, delivery.longest_pause_seconds, delivery.score) == (2, 8, 75)
