"""A job post with the annotations that the keyword finders share."""

from dataclasses import dataclass

from ats.keywords.labels import Mention
from ats.keywords.line_breaks import restore_line_breaks
from ats.keywords.mentions import find_mentions
from ats.keywords.passages import classify_words
from ats.keywords.phrases import collect_indexes, stem_text
from ats.keywords.sections import Passage
from ats.keywords.tokenizer import Tokens, remove_links, tokenize
from ats.keywords.vocabulary import Cue, Vocabulary, find_cues, get_vocabulary
from ats.language import detect_language

SAMPLE_COUNT = 4
SAMPLE_LENGTH = 200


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
    title, text = remove_links(title), restore_line_breaks(remove_links(text))
    language = detect_language(_sample_text(text))
    stemmed_text = stem_text(f"{title}.\n{text}", language)
    vocabulary = get_vocabulary(stemmed_text)
    title_length = len(tokenize(title).words)
    # A title such as "Benefits Specialist" is not a heading.
    cues = [cue for cue in find_cues(stemmed_text) if cue.start >= title_length]
    passages = classify_words(stemmed_text.tokens, cues, vocabulary)
    passages[:title_length] = [Passage.DUTY] * title_length
    mentions = find_mentions(
        stemmed_text,
        is_trusted=lambda index: passages[index] is Passage.REQUIREMENT,
        literal_indexes=range(title_length),
    )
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


def _sample_text(text: str) -> str:
    """Return evenly spaced excerpts, because language detection is slow on a whole post."""
    step = max(SAMPLE_LENGTH, len(text) // SAMPLE_COUNT)
    return "".join(text[start : start + SAMPLE_LENGTH] for start in range(0, len(text), step))
