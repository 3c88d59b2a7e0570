"""The interviewer's two provider calls. Neither queries the database."""

from dataclasses import asdict, dataclass
from pathlib import Path
from typing import Any

from ai.deadline import Deadline
from ai.factory import get_text_provider
from ai.facts.validator import FactValidator, FactWarning, ValidatedText
from ai.prompt import Prompt, build_prompt
from interviews.interviewer.replies import AssessmentReply, FirstQuestionReply
from interviews.interviewer.reply_checks import choose_new_question, find_verbatim_quote
from interviews.interviewer.rubrics import build_rubric_variables

PROMPT_DIRECTORY = Path(__file__).with_name("prompts")


@dataclass(frozen=True)
class Turn:
    question: str
    answer: str


@dataclass(frozen=True)
class InterviewContext:
    """What the interviewer knows. The field names are those that the prompts use."""

    role: str
    seniority: str
    style: str
    language: str
    job: str = ""
    cv: str = ""
    earlier_answers: tuple[Turn, ...] = ()


@dataclass(frozen=True)
class Assessment:
    confidence: int
    relevance: int
    clarity: int
    quote: str
    strength: str
    improvement: str
    sample_answer: str
    sample_answer_warnings: list[FactWarning]
    next_question: str


def generate_first_question(context: InterviewContext, *, deadline: Deadline) -> str:
    prompt = _build_prompt("first_question.md", context)
    return (
        get_text_provider().generate_reply(prompt, FirstQuestionReply, deadline=deadline).question
    )


def assess_answer(
    context: InterviewContext, turn: Turn, *, is_last: bool, deadline: Deadline
) -> Assessment:
    """Grade turn and get the next question, in one provider call."""
    prompt = _build_prompt("assess_answer.md", context, **asdict(turn))
    reply = get_text_provider().generate_reply(prompt, AssessmentReply, deadline=deadline)
    turns = [*context.earlier_answers, turn]
    sample_answer = _validate_sample_answer(reply, context, turns)
    candidates = [reply.next_question, reply.backup_question]
    asked_questions = [asked_turn.question for asked_turn in turns]
    return Assessment(
        confidence=reply.confidence,
        relevance=reply.relevance,
        clarity=reply.clarity,
        quote=find_verbatim_quote(reply.quote, turn.answer),
        strength=reply.strength,
        improvement=reply.improvement,
        sample_answer=sample_answer.text,
        sample_answer_warnings=list(sample_answer.warnings),
        next_question="" if is_last else choose_new_question(candidates, asked_questions),
    )


def _build_prompt(file_name: str, context: InterviewContext, **extra_data: Any) -> Prompt:
    return build_prompt(
        PROMPT_DIRECTORY / file_name,
        language=context.language,
        variables=build_rubric_variables(style=context.style, seniority=context.seniority),
        data=asdict(context) | extra_data,
    )


def _validate_sample_answer(
    reply: AssessmentReply, context: InterviewContext, turns: list[Turn]
) -> ValidatedText:
    """The job post supports a name, such as the employer's, but not a figure or a skill."""
    source = "\n".join([context.cv, turns[-1].question, *(turn.answer for turn in turns)])
    validator = FactValidator(
        language=context.language,
        skill_source=source,
        name_source="\n".join([source, context.role, context.job]),
    )
    is_technical = context.style != "behavioural" and reply.is_technical_question
    return validator.validate_text(
        reply.sample_answer, figure_source=source, keep_general_facts=is_technical
    )
