"""Attempts, their recordings and their ratings."""
