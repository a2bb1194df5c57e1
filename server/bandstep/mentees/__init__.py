"""A mentor's view of their students."""
