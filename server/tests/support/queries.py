from sqlalchemy import event

from bandstep.extensions import db


def count_queries(action):
    """Return the number of SQL statements that calling action executes."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        action()
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def count_read_queries(client, path):
    """Return the statement count of a second GET, after the first has filled the caches."""
    assert client.get(path, buffered=True).status_code in (200, 204), path
    return count_queries(lambda: client.get(path, buffered=True))
