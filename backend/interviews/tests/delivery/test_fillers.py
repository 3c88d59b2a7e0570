import pytest

from interviews.delivery.fillers import split_at_fillers


def find_fillers(transcript, language):
    return [segment.text for segment in split_at_fillers(transcript, language) if segment.is_filler]


@pytest.mark.parametrize(
    ("language", "transcript", "expected_fillers"),
    [
        ("en", "Umm, it was, like, hard, you know?", ["Umm", "like", "you know"]),
        ("en", "so uh like um we shipped it", ["uh", "like", "um"]),
        ("es", "Eh, dirigí, este, un equipo, o sea, pequeño.", ["Eh", "este", "o sea"]),
        ("fr", "Euh, j'ai géré, du coup, le budget, quoi !", ["Euh", "du coup", "quoi"]),
        ("de", "Ähm, das war, halt, schwierig.", ["Ähm", "halt"]),
        ("pt", "Hã, eu liderei, tipo, a equipa, né?", ["Hã", "tipo", "né"]),
        ("ar", "اممم، قدت الفريق، يعني، لمدة سنة", ["اممم", "يعني"]),
        ("hi", "उम्म, मैंने, मतलब, टीम संभाली।", ["उम्म", "मतलब"]),
        ("zh", "嗯我负责，那个，预算。", ["嗯", "那个"]),
        ("ja", "えーと私は、あの、予算を担当しました。", ["えーと", "あの"]),
        ("ko", "음 제가, 그, 예산을 맡았습니다.", ["음", "그"]),
        ("ru", "Э-э, я вёл, ну, бюджет.", ["Э-э", "ну"]),
    ],
)
def test_finds_fillers(language, transcript, expected_fillers):
    assert find_fillers(transcript, language) == expected_fillers


@pytest.mark.parametrize(
    ("language", "transcript"),
    [
        ("en", "I like Python, like most analysts, and it went well."),
        ("en", "Do you know the umbrella policy of the ER?"),
        ("es", "Este proyecto fue bueno."),
        ("fr", "J'ai eu ce genre de problème."),
        ("de", "Es ging um das Budget, also habe ich um Hilfe gebeten."),
        ("pt", "Foi um tipo de projeto em que eu era bom."),
        ("ar", "هذا يعني أنني عملت مع أمم كثيرة"),
        ("hi", "इसका मतलब है कि उम्मीद बढ़ी।"),
        ("zh", "那个项目的金额就是这个数。"),
        ("ja", "あの会社でその経験を積みました。"),
        ("ko", "그 프로젝트에서 처음 영어를 썼습니다."),
        ("ru", "Это значит, что я вёл проект такого типа."),
    ],
)
def test_ordinary_uses_are_not_fillers(language, transcript):
    assert find_fillers(transcript, language) == []


def test_segments_concatenate_to_the_transcript():
    segments = split_at_fillers("Great 🎉, um, thanks", "en")

    assert [segment.text for segment in segments] == ["Great 🎉, ", "um", ", thanks"]
