"""DOCX to paragraphs."""
