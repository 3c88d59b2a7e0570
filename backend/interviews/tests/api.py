"""Requests to the interview routes."""

import uuid
from functools import cache

from django.core.files.uploadedfile import SimpleUploadedFile

from dev.sample_audio import build_sample_audio


@cache
def get_answer_audio():
    """Return a recording with 6 seconds of speech, including one pause."""
    return build_sample_audio(6.6)


def post_interview(client, **fields):
    defaults = {
        "id": str(uuid.uuid4()),
        "role": "Data Analyst",
        "seniority": "mid",
        "style": "behavioural",
        "questionCount": 3,
    }
    return client.post("/interviews", defaults | fields)


def start_interview(client, **fields):
    """Return the path of a new interview."""
    return f"/interviews/{post_interview(client, **fields).json()['id']}"


def upload_answer(client, path, content=None, **fields):
    audio = SimpleUploadedFile("answer.m4a", get_answer_audio() if content is None else content)
    return client.post(f"{path}/answers", {"audio": audio, **fields}, format="multipart")


def submit_answer(client, path, index=0, **fields):
    return client.post(f"{path}/answers/{index}/submit", fields)


def answer_question(client, path):
    """Upload and submit an answer to the current question, and return the interview."""
    draft = upload_answer(client, path).json()
    return submit_answer(client, path, draft["index"]).json()
