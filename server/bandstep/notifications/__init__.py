"""Notices and digests sent by mail."""
