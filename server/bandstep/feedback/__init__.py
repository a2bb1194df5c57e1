"""Background analysis and AI rating of productive attempts."""
