"""Drills, their results and scheduled items."""
