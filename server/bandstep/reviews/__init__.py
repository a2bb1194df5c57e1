"""Mentors' reviews of productive attempts."""
