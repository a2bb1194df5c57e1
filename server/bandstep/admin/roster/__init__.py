"""Imports accounts from a spreadsheet. parse_roster needs no application context or database."""

from bandstep.admin.roster.parsing import parse_roster

__all__ = ["parse_roster"]
