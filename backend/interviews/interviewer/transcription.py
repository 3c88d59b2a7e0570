"""Verbatim transcription of an answer."""

import re

from ai.deadline import Deadline
from ai.factory import get_transcription_provider
from interviews.delivery.errors import AudioError, AudioErrorCode
from interviews.delivery.pace import count_words

# Whisper models imitate the style of the prompt, and drop fillers unless it contains some.
VERBATIM_PROMPTS = {
    "en": "Um, so, uh, let me think. It was, like, you know, hmm, quite a long story.",
    "es": "Eh, pues, mmm, déjame pensar. Fue, este, o sea, una historia bastante larga.",
    "fr": "Euh, ben, hum, je réfléchis. C'était, du coup, euh, une longue histoire, quoi.",
    "de": "Äh, also, ähm, mal überlegen. Das war, halt, hm, eine ziemlich lange Geschichte.",
    "pt": "Hã, então, hum, deixa eu pensar. Foi, tipo, ahn, uma longa história, né?",
    "ar": "اممم، يعني، آه، دعني أفكر. كانت، يعني، اممم، قصة طويلة.",
    "hi": "उम्म, मतलब, अं, सोचने दीजिए। वो, हम्म, काफ़ी लंबी कहानी थी।",
    "zh": "嗯，那个，呃，让我想想。就是，嗯，说来话长。",
    "ja": "えーと、あのー、そうですね。まあ、なんか、うーん、長い話なんですが。",
    "ko": "음, 그, 어, 생각해 볼게요. 그러니까, 뭐, 음, 꽤 긴 이야기인데요.",
    "ru": "Э-э, ну, хм, дайте подумать. Это была, как бы, э-э, довольно долгая история.",
}
# Whisper servers label other sounds: "[BLANK_AUDIO]", "[Music]".
SOUND_LABEL_PATTERN = re.compile(r"(?<![A-Za-z])\[[^\[\]\d]{1,40}\]")


def transcribe_answer(content: bytes, *, file_name: str, language: str, deadline: Deadline) -> str:
    """Return a transcript of at least one word, or raise AudioError."""
    prompt = VERBATIM_PROMPTS[language]
    text = get_transcription_provider().transcribe_audio(
        content, file_name=file_name, language=language, prompt=prompt, deadline=deadline
    )
    # A transcriber can echo the prompt for a part of the recording that has no speech.
    transcript = " ".join(SOUND_LABEL_PATTERN.sub("", text).split()).replace(prompt, "").strip()
    if count_words(transcript, language) == 0:
        raise AudioError(AudioErrorCode.NO_SPEECH, "the transcript contains no words")
    return transcript
