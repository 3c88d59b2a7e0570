"""Finds the action verb or weak phrase of a statement, where its language puts the verb."""

import re

from ats.scoring.impact.conventions import Conventions, split_words

# "Billing platform: rebuilt the invoice service" has its verb after a label.
LABEL = re.compile(r"[^:：|–—]{1,50}(?:: |：| [|–—-] )")
SENTENCE_END = re.compile(r"[。।!;；]|\.(?:\s|$)")
PARENTHESES = re.compile(r"[(（][^()（）]*[)）]")
MAX_OPENING_LENGTH = 80


def find_action_verb(text: str, conventions: Conventions) -> str | None:
    for window in _list_verb_windows(text, conventions):
        if verb := conventions.action_verbs.find_first(conventions.non_verbs.remove_all(window)):
            return verb
    return None


def find_weak_phrase(text: str, conventions: Conventions) -> str | None:
    if conventions.is_verb_final:
        return conventions.weak_phrases.find_first(_list_sentence_endings(text, conventions)[0])
    return conventions.weak_phrases.find_prefix(_get_opening(text, conventions))


def quote_phrase(phrase: str, text: str) -> str:
    """Return a normalized phrase with the case and punctuation that it has in text."""
    match = re.search(r"\W+".join(map(re.escape, phrase.split())), text, re.IGNORECASE)
    return match[0] if match else phrase


def _list_verb_windows(text: str, conventions: Conventions) -> list[str]:
    windows = []
    if conventions.leading_word_count:
        label = LABEL.match(text)
        clauses = [text[label.end() :], text] if label else [text]
        first_words = slice(conventions.leading_word_count)
        windows += [
            _slice_words(_get_opening(clause, conventions), first_words, conventions)
            for clause in clauses
        ]
    if conventions.trailing_word_count:
        windows += _list_sentence_endings(text, conventions)
    return windows


def _get_opening(text: str, conventions: Conventions) -> str:
    """Return the first words of text, after any pronouns and adverbs."""
    words = " ".join(split_words(text[:MAX_OPENING_LENGTH]))
    while prefix := conventions.ignored_prefixes.find_prefix(words):
        words = words.removeprefix(prefix).lstrip()
    return words


def _list_sentence_endings(text: str, conventions: Conventions) -> list[str]:
    last_words = slice(-conventions.trailing_word_count, None)
    return [
        _slice_words(" ".join(split_words(sentence)), last_words, conventions)
        for sentence in SENTENCE_END.split(PARENTHESES.sub("", text))
    ]


def _slice_words(words: str, word_slice: slice, conventions: Conventions) -> str:
    if conventions.has_word_spacing:
        return " ".join(words.split()[word_slice])
    return words[word_slice]
