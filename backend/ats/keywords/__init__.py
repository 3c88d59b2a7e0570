"""Skill keywords: the catalog, extraction from job posts, and matching against CVs."""

from ats.keywords.extraction import extract_keywords
from ats.keywords.matching import TextIndex, index_text, match_keywords
from ats.keywords.mentions import find_catalog_skills
from ats.keywords.preloading import load_catalog
from ats.keywords.role_inference import infer_role
from ats.keywords.roles import Role, get_role, get_role_keywords, list_roles
from ats.keywords.skills import get_catalog_words
from ats.keywords.tokenizer import Tokens, split_search_terms, tokenize
from ats.keywords.types import LIST_SEPARATORS, Keyword, KeywordMatch, MatchedKeyword, SkillKind

__all__ = [
    "LIST_SEPARATORS",
    "Keyword",
    "KeywordMatch",
    "MatchedKeyword",
    "Role",
    "SkillKind",
    "TextIndex",
    "Tokens",
    "extract_keywords",
    "find_catalog_skills",
    "get_catalog_words",
    "get_role",
    "get_role_keywords",
    "index_text",
    "infer_role",
    "list_roles",
    "load_catalog",
    "match_keywords",
    "split_search_terms",
    "tokenize",
]
