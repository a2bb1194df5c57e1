from sqlalchemy import select

from bandstep.extensions import db


def dump_rows():
    """Return the text of every row, except those of root tables such as the question bank."""
    tables = [table for table in db.metadata.sorted_tables if table.foreign_keys]
    return [repr(tuple(row)) for table in tables for row in db.session.execute(select(table))]
