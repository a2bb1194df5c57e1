"""gunicorn settings. Leave preload_app off: psycopg must be imported after gevent's patching."""

import gc

worker_class = "gevent"
worker_connections = 5000
# Open chat sockets never finish by themselves, so a restart waits this long and no longer.
graceful_timeout = 5
keepalive = 75
# The socket's default path is in the home directory, where two servers of one user would share it.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """Exclude the loaded application from garbage collections, which pause every socket."""
    gc.freeze()
