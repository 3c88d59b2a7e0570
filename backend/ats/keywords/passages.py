"""Classification of the sentences of a job post by their section and their cue phrases."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Container
from itertools import pairwise

from ats.keywords.phrases import collect_indexes
from ats.keywords.sections import Passage, SectionFinder, is_list_item
from ats.keywords.tokenizer import Tokens
from ats.keywords.vocabulary import Cue, CueKind, Vocabulary, select_cues

MAX_SENTENCE_WORDS = 50  # A longer one is a list that lost its line breaks when it was pasted.


def classify_words(tokens: Tokens, cues: list[Cue], vocabulary: Vocabulary) -> list[Passage]:
    """Return the passage of each word of tokens."""
    sentence_starts = _find_sentence_starts(tokens)
    sections = SectionFinder(tokens, vocabulary, sentence_starts).find_sections(cues)
    starts = sorted({*sentence_starts, *sections})
    cue_starts_by_sentence: dict[int, dict[CueKind, int]] = defaultdict(dict)
    duty_item_starts = _find_duty_item_starts(tokens, sections, starts)
    for cue_start, _, kind in cues:
        sentence_start = starts[bisect_right(starts, cue_start) - 1]
        # "Administer the pension plan" is a duty, not a benefit.
        if not (kind is CueKind.BOILERPLATE and sentence_start in duty_item_starts):
            cue_starts_by_sentence[sentence_start].setdefault(kind, cue_start)

    passages: list[Passage] = []
    section = sections[0]
    for start, end in pairwise(starts):
        section = passage = sections.get(start, section)
        if cue_starts := cue_starts_by_sentence.get(start):
            passage = _classify_sentence(section, cue_starts)
            if passage > section and section is Passage.COMPANY:
                section = Passage.DUTY
            if passage < section and passage is Passage.EXCLUDED:
                # Keep the products in "Python, Kubernetes and a competitive salary".
                passages += [Passage.COMPANY] * (cue_starts[CueKind.BOILERPLATE] - start)
        passages += [passage] * (end - len(passages))
    for index in collect_indexes(select_cues(cues, CueKind.NON_SKILL)):
        passages[index] = Passage.EXCLUDED
    return passages


def _find_duty_item_starts(
    tokens: Tokens, sections: dict[int, Passage], sentence_starts: list[int]
) -> set[int]:
    """Return the first word of each list item between a duty heading and the requirements."""
    item_starts: set[int] = set()
    for start, end in pairwise(sections):
        if (sections[start], sections[end]) == (Passage.DUTY, Passage.REQUIREMENT):
            positions = slice(
                bisect_right(sentence_starts, start), bisect_right(sentence_starts, end)
            )
            item_starts.update(
                item_start
                for item_start, item_end in pairwise(sentence_starts[positions])
                if is_list_item(tokens, range(item_start, item_end))
            )
    return item_starts


def _classify_sentence(section: Passage, kinds: Container[CueKind]) -> Passage:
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
    boundaries = [
        index
        for index, separator in enumerate(tokens.separators[:-1])
        if separator and separator != " " and tokens.starts_sentence(index)
    ]
    word_count = len(tokens.words)
    sentences = pairwise([0, *boundaries, word_count])
    starts = [index for start, end in sentences for index in range(start, end, MAX_SENTENCE_WORDS)]
    return [*starts, word_count]
