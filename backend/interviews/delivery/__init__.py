"""Measurement of how an answer was spoken. Imports nothing from Django."""
