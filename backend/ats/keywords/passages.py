"""Classification of the sentences of a job post by their section and their cue phrases."""

from bisect import bisect_right
from collections import defaultdict
from enum import IntEnum
from itertools import pairwise

from ats.keywords.phrases import collect_indexes, select_longest_spans
from ats.keywords.tokenizer import SENTENCE_END, Tokens
from ats.keywords.vocabulary import Cue, CueKind, Vocabulary

MAX_HEADING_EXTRA_WORDS = 3
MAX_SENTENCE_WORDS = 50  # A longer one is a list that lost its line breaks when it was pasted.


class Passage(IntEnum):
    """What a sentence is about, in ascending order of relevance."""

    EXCLUDED = 0  # Benefits, legal notices and application instructions.
    COMPANY = 1
    DUTY = 2  # Also the text of a post without headings.
    REQUIREMENT = 3


_PASSAGE_BY_HEADING = {
    CueKind.REQUIREMENT_HEADING: Passage.REQUIREMENT,
    CueKind.DUTY_HEADING: Passage.DUTY,
    CueKind.COMPANY_HEADING: Passage.COMPANY,
    CueKind.EXCLUDED_HEADING: Passage.EXCLUDED,
}


def classify_words(tokens: Tokens, cues: list[Cue], vocabulary: Vocabulary) -> list[Passage]:
    """Return the passage of each word of tokens."""
    starts = _find_sentence_starts(tokens)
    headings = _find_headings(tokens, cues, starts, vocabulary)
    starts = sorted({*starts, *headings})
    cues_by_start: dict[int, list[Cue]] = defaultdict(list)
    for cue in cues:
        cues_by_start[starts[bisect_right(starts, cue.start) - 1]].append(cue)

    passages: list[Passage] = []
    # The introduction of a post with a section about the job describes the employer.
    has_sections = any(passage >= Passage.DUTY for passage in headings.values())
    section = Passage.COMPANY if has_sections else Passage.DUTY
    for start, end in pairwise(starts):
        section = headings.get(start, section)
        sentence_cues = cues_by_start.get(start, [])
        passage = _classify_sentence(section, sentence_cues) if sentence_cues else section
        if section is Passage.COMPANY and passage >= Passage.DUTY:
            section = Passage.DUTY
        if passage is Passage.EXCLUDED and section is not Passage.EXCLUDED:
            # Keep the products in "Python, Kubernetes and a competitive salary".
            cue_start = min(cue.start for cue in sentence_cues if cue.value is CueKind.BOILERPLATE)
            passages += [Passage.COMPANY] * (cue_start - start)
        passages += [passage] * (end - len(passages))
    return passages


def _classify_sentence(section: Passage, cues: list[Cue]) -> Passage:
    kinds = {cue.value for cue in cues}
    is_boilerplate = CueKind.BOILERPLATE in kinds
    if CueKind.LEADING in kinds and not (is_boilerplate and section is Passage.EXCLUDED):
        return Passage.DUTY if is_boilerplate or CueKind.COMPANY in kinds else Passage.REQUIREMENT
    if is_boilerplate or section is Passage.EXCLUDED:
        return Passage.EXCLUDED
    if CueKind.COMPANY in kinds and CueKind.DUTY not in kinds:
        return Passage.COMPANY
    if CueKind.REQUIREMENT in kinds:
        return Passage.REQUIREMENT
    return max(section, Passage.DUTY) if CueKind.DUTY in kinds else section


def _find_sentence_starts(tokens: Tokens) -> list[int]:
    """Return the index of the first word of each sentence, followed by the word count."""
    terminators = set(filter(SENTENCE_END.search, set(tokens.separators)))
    word_count = len(tokens.words)
    boundaries = [
        index
        for index, separator in enumerate(tokens.separators[1:-1], start=1)
        if separator in terminators and tokens.starts_sentence(index)
    ]
    sentences = pairwise([0, *boundaries, word_count])
    starts = [index for start, end in sentences for index in range(start, end, MAX_SENTENCE_WORDS)]
    return [*starts, word_count]


def _find_headings(
    tokens: Tokens, cues: list[Cue], starts: list[int], vocabulary: Vocabulary
) -> dict[int, Passage]:
    """Return the passage that each heading opens, by the index of its first word."""
    candidates = select_longest_spans(cue for cue in cues if cue.value in _PASSAGE_BY_HEADING)
    candidate_indexes = collect_indexes(candidates)
    headings: dict[int, Passage] = {}
    for cue in candidates:
        position = bisect_right(starts, cue.start)
        sentence = range(starts[position - 1], starts[position])
        extra_indexes = [index for index in sentence if index not in candidate_indexes]
        if _is_heading_line(tokens, cue, sentence, extra_indexes, vocabulary):
            headings.setdefault(sentence.start, _PASSAGE_BY_HEADING[cue.value])
        elif _is_inline_heading(tokens, cue, sentence):
            headings.setdefault(cue.start, _PASSAGE_BY_HEADING[cue.value])
    return headings


def _is_heading_line(
    tokens: Tokens, cue: Cue, sentence: range, extra_indexes: list[int], vocabulary: Vocabulary
) -> bool:
    """Accept "Your key responsibilities" and "About Acme", but not "Benefits administration"."""
    if len(extra_indexes) > MAX_HEADING_EXTRA_WORDS or "." in tokens.separators[sentence.stop][:2]:
        return False
    if cue.value is CueKind.COMPANY_HEADING and cue.start == sentence.start:
        return not any(tokens.words[index].islower() for index in extra_indexes)
    return all(vocabulary.is_generic(tokens.normalized_words[index]) for index in extra_indexes)


def _is_inline_heading(tokens: Tokens, cue: Cue, sentence: range) -> bool:
    """Accept "Benefits: a pension" and, where line breaks were lost, "Your profile You have"."""
    if ":" in tokens.separators[cue.end] or "】" in tokens.separators[cue.end]:
        return True
    if cue.end >= sentence.stop or cue.start > sentence.start + 1:
        return False
    return tokens.words[sentence.start].istitle() and tokens.words[cue.end].istitle()
