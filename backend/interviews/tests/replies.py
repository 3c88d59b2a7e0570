"""Replies of the mock provider."""

from dev.mock_provider import build_chat_response

TRANSCRIPT = "Um, I automated our weekly report and cut its preparation to 4 hours overall."


def build_assessment_response(**fields):
    defaults = {
        "is_technical_question": False,
        "quote": "I automated our weekly report",
        "strength": "You name your own action.",
        "improvement": "Say who benefited.",
        "confidence": 70,
        "relevance": 80,
        "clarity": 60,
        "sample_answer": "I automated our weekly report.",
        "next_question": "Question 1?",
        "backup_question": "Backup question?",
    }
    return build_chat_response(defaults | fields)


def build_default_response(request):
    """Number the questions by their index."""
    if "answer" not in request.prompt_data:
        return build_chat_response({"question": "Question 0?"})
    next_index = len(request.prompt_data["earlier_answers"]) + 1
    return build_assessment_response(next_question=f"Question {next_index}?")
