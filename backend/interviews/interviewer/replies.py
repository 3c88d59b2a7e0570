"""The reply formats that the prompts describe."""

from typing import Annotated

from pydantic import Field

from ai.reply import PlainText, Reply, ReplyText

Score = Annotated[int, Field(ge=0, le=100)]


class FirstQuestionReply(Reply):
    question: ReplyText


class AssessmentReply(Reply):
    # A model writes the fields in this order, so the reasons precede the scores.
    is_technical_question: bool
    quote: PlainText  # Empty if the model finds nothing to quote.
    strength: ReplyText
    improvement: ReplyText
    confidence: Score
    relevance: Score
    clarity: Score
    sample_answer: ReplyText
    next_question: ReplyText
    backup_question: PlainText
