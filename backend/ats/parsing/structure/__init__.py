"""Paragraphs to sections and items, for every file type."""
