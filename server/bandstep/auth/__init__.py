"""Sign-in, sessions, route guards and socket authentication."""
