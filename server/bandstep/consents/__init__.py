"""Consent to automatic analysis, and its history."""
