"""Chat event handlers."""
