"""The words of a job post that name the employer, its location or another organization."""

import re
from collections.abc import Iterator

from ats.keywords.phrases import PhraseTable, collect_indexes
from ats.keywords.post import Post
from ats.keywords.tokenizer import tokenize

_NAME_DELIMITER = re.compile(r"[,;/|()、،]")


def find_given_name_indexes(post: Post, company: str, location: str) -> set[int]:
    """Return the word indexes of each occurrence of company, of location and of their parts."""
    parts = _NAME_DELIMITER.split(f"{company},{location}")
    names = [words for part in parts if (words := tokenize(part).normalized_words)]
    if not names:
        return set()
    table = PhraseTable((name, None) for name in names)
    return collect_indexes(table.find_spans(post.tokens.normalized_words))


def find_organization_words(post: Post, company: str, location: str) -> set[str]:
    """Return the normalized words that cannot form an uncatalogued skill by themselves."""
    company_tokens = tokenize(company)
    initials = "".join(word[0] for word in company_tokens.words if word[0].isupper())
    return {
        initials.lower(),
        *company_tokens.normalized_words,
        *tokenize(location).normalized_words,
        *_iterate_organization_names(post),
    }


def _iterate_organization_names(post: Post) -> Iterator[str]:
    """Yield the name in "join Acme" and "Acme Ltd", and the acronym in "Audit Office (AO)"."""
    tokens, vocabulary = post.tokens, post.vocabulary
    words = tokens.normalized_words
    markers = vocabulary.employer_prefixes | vocabulary.organization_words
    for index in [index for index, word in enumerate(words[:-1]) if word in markers]:
        if words[index] in vocabulary.employer_prefixes:
            if not tokens.words[index + 1].islower():
                yield words[index + 1]
            continue
        if tokens.continues_phrase(index) and not tokens.words[index - 1].islower():
            yield words[index - 1]
        for next_index in range(index + 1, min(index + 9, len(words))):
            if not tokens.continues_phrase(next_index):
                if "(" in tokens.separators[next_index] and tokens.words[index].istitle():
                    yield words[next_index]
                break
