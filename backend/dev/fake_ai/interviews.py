"""A fake interviewer: template questions, and scores from simple features of the answer."""

import tomllib
from pathlib import Path

import regex

from ai.prompt import Prompt
from interviews.delivery.fillers import count_fillers, split_at_fillers
from interviews.delivery.pace import count_words
from interviews.interviewer.replies import AssessmentReply, FirstQuestionReply

PHRASES = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
VAGUE_ANSWER_WORD_COUNT = 20
COMPLETE_ANSWER_WORD_COUNT = 80


def build_first_question(prompt: Prompt) -> FirstQuestionReply:
    return FirstQuestionReply(question=_build_question(prompt, index=0))


def build_assessment(prompt: Prompt) -> AssessmentReply:
    phrases = PHRASES[prompt.language]
    answer = prompt.data["answer"]
    index = len(prompt.data["earlier_answers"])
    word_count = count_words(answer, prompt.language)
    base_score = 50 + round(35 * min(1, word_count / COMPLETE_ANSWER_WORD_COUNT))
    has_figure = any(character.isdigit() for character in answer)
    new_question = _build_question(prompt, index=index + 1)
    return AssessmentReply(
        is_technical_question=_get_question_kind(prompt, index) == "technical",
        quote=regex.split(r"(?<=\w\p{Sentence_Terminal})", answer)[0],
        strength=phrases["strength"],
        improvement=phrases["improvement"],
        confidence=base_score - min(15, 3 * count_fillers(answer, prompt.language)),
        relevance=base_score + (8 if has_figure else -5),
        clarity=base_score,
        # The closing sentence has an invented figure, so that fact validation is visible.
        sample_answer=f"{_remove_fillers(answer, prompt.language)} {phrases['closing']}",
        next_question=phrases["probe"] if word_count < VAGUE_ANSWER_WORD_COUNT else new_question,
        backup_question=new_question,
    )


def _get_question_kind(prompt: Prompt, index: int) -> str:
    if prompt.data["style"] == "mixed":
        return "technical" if index % 2 else "behavioural"
    return str(prompt.data["style"])


def _build_question(prompt: Prompt, *, index: int) -> str:
    phrases = PHRASES[prompt.language]
    template: str = phrases[_get_question_kind(prompt, index)]
    return template.format(role=prompt.data["role"], topic=phrases["topics"][index])


def _remove_fillers(answer: str, language: str) -> str:
    segments = split_at_fillers(answer, language)
    text = " ".join(segment.text.strip(" ,،，、") for segment in segments if not segment.is_filler)
    return text[:1].upper() + text[1:]


REPLY_BUILDERS = {FirstQuestionReply: build_first_question, AssessmentReply: build_assessment}
