"""The student's Home and its next action."""
