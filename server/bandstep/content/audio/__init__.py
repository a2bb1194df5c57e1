"""Writes and reads the audio files of Listening scripts."""
