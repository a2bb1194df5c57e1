"""Translated reports and progress over time."""
