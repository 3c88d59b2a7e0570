"""A job post with the annotations that the keyword finders share."""

import re
from dataclasses import dataclass

from ats.keywords.labels import Mention
from ats.keywords.mentions import find_mentions
from ats.keywords.passages import Passage, classify_words
from ats.keywords.phrases import collect_indexes, stem_text
from ats.keywords.tokenizer import Tokens, tokenize
from ats.keywords.vocabulary import Cue, Vocabulary, find_cues, get_vocabulary
from ats.language import detect_language

LANGUAGE_SAMPLE_LENGTH = 600

_URL_OR_EMAIL = re.compile(r"(?<![\w.+-])(?:https?://|www\.|[\w.+-]++@)[!-~]+", re.ASCII)


@dataclass(frozen=True)
class Post:
    language: str
    tokens: Tokens
    title_length: int  # The title is the first title_length words of tokens.
    vocabulary: Vocabulary
    cues: list[Cue]
    passages: list[Passage]  # One for each word.
    mentions: list[Mention]
    mention_indexes: set[int]


def analyze_post(text: str, title: str) -> Post:
    sample_start = max(0, (len(text) - LANGUAGE_SAMPLE_LENGTH) // 2)
    language = detect_language(text[sample_start : sample_start + LANGUAGE_SAMPLE_LENGTH])
    stemmed_text = stem_text(_URL_OR_EMAIL.sub(";", f"{title}.\n{text}"), language)
    vocabulary = get_vocabulary(stemmed_text)
    cues = find_cues(stemmed_text)
    passages = classify_words(stemmed_text.tokens, cues, vocabulary)
    title_length = len(tokenize(_URL_OR_EMAIL.sub(";", title)).words)
    passages[:title_length] = [Passage.DUTY] * title_length
    requirement = Passage.REQUIREMENT
    trusted_indexes = {index for index, passage in enumerate(passages) if passage is requirement}
    mentions = find_mentions(stemmed_text, trusted_indexes=trusted_indexes)
    return Post(
        language=language,
        tokens=stemmed_text.tokens,
        title_length=title_length,
        vocabulary=vocabulary,
        cues=cues,
        passages=passages,
        mentions=mentions,
        mention_indexes=collect_indexes(mentions),
    )
