"""Finds the action verb or weak phrase of a statement, where its language puts the verb."""

import re
from collections.abc import Iterator

from ats.scoring.impact.conventions import Conventions, split_words
from ats.scoring.spelling.english import load_english_dictionary
from ats.word_ranks import get_word_rank

# "Billing platform: rebuilt the invoice service" has its verb after a label.
LABEL = re.compile(r"[^:：|–—]{1,50}(?:[:–—-] |：| \| )")
SENTENCE_END = re.compile(r"[。।!;；؛]|\.(?:\s|$)")
CLAUSE_END = re.compile(rf"{SENTENCE_END.pattern}|, ")
PARENTHESES = re.compile(r"[(（][^()（）]*[)）]")
MAX_WINDOW_LENGTH = 80
MAX_CLAUSE_COUNT = 6
COMPOUND_VERB = re.compile(r"[a-z]+-(?!based|focused|minded|oriented|related)[a-z]{3,}ed")
# A more frequent word that the language file does not list is usually a noun: "Team", "Project".
MAX_LISTED_VERB_RANK = 3_000


def find_action_verb(text: str, conventions: Conventions) -> str | None:
    for window in _iterate_verb_windows(text, conventions):
        words = conventions.non_verbs.remove_all(window)
        verb = conventions.action_verbs.find_first(words) or conventions.light_verbs.find_first(
            words
        )
        if verb:
            return verb
    return _find_unlisted_english_verb(text) if conventions.language == "en" else None


def find_weak_phrase(text: str, conventions: Conventions) -> str | None:
    if conventions.is_verb_final:
        first_sentence = SENTENCE_END.split(text, maxsplit=1)[0]
        return conventions.weak_phrases.find_first(_get_ending(first_sentence, conventions))
    return conventions.weak_phrases.find_prefix(_get_opening(text, conventions))


def quote_phrase(phrase: str, text: str) -> str:
    """Return a normalized phrase with the case and punctuation that it has in text."""
    match = re.search(r"\W+".join(map(re.escape, phrase.split())), text, re.IGNORECASE)
    return match[0] if match else phrase


def _find_unlisted_english_verb(text: str) -> str | None:
    """Accept a compound ("Second-chaired") and the rare verb of a trade ("Titrate", "Gouge")."""
    word = text.partition(" ")[0].rstrip(",").lower()
    if "-" in word:
        return word if COMPOUND_VERB.fullmatch(word) else None
    base = word.removesuffix("s")
    is_rare = base.isalpha() and get_word_rank(base, "en") > MAX_LISTED_VERB_RANK
    return word if is_rare and load_english_dictionary().is_regular_verb(base) else None


def _iterate_verb_windows(text: str, conventions: Conventions) -> Iterator[str]:
    if conventions.leading_word_count:
        first_words = slice(conventions.leading_word_count)
        label = LABEL.match(text)
        labelled_text = [text[label.end() :]] if label else []
        for sentence in labelled_text + SENTENCE_END.split(text, maxsplit=MAX_CLAUSE_COUNT):
            yield _slice_words(_get_opening(sentence, conventions), first_words, conventions)
    if conventions.trailing_word_count:
        for clause in reversed(CLAUSE_END.split(text, maxsplit=MAX_CLAUSE_COUNT)):
            yield _get_ending(clause, conventions)


def _get_opening(text: str, conventions: Conventions) -> str:
    """Return the first words of text, after any pronouns and adverbs."""
    words = " ".join(split_words(text[:MAX_WINDOW_LENGTH]))
    while prefix := conventions.ignored_prefixes.find_prefix(words):
        words = words.removeprefix(prefix).lstrip()
    return words


def _get_ending(text: str, conventions: Conventions) -> str:
    words = " ".join(split_words(PARENTHESES.sub("", text)[-MAX_WINDOW_LENGTH:]))
    return _slice_words(words, slice(-conventions.trailing_word_count, None), conventions)


def _slice_words(words: str, word_slice: slice, conventions: Conventions) -> str:
    if conventions.has_word_spacing:
        return " ".join(words.split()[word_slice])
    return words[word_slice]
