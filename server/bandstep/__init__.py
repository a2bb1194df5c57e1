"""Bandstep's server."""
