from typing import Any

PERIODIC_TASKS: dict[Any, float] = {}
