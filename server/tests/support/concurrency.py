from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(action, thread_count=4):
    """Call action from thread_count threads that start together, and return its results."""
    barrier = Barrier(thread_count)

    def run_action(_thread_index):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_action, range(thread_count)))
