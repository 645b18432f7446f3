"""Waiting for other threads and processes."""

import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from typing import TypeVar

POLL_INTERVAL_SECONDS = 0.05
WAIT_TIMEOUT_SECONDS = 60

Result = TypeVar("Result")


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def call_concurrently(function: Callable[[int], Result], thread_count: int) -> list[Result]:
    """Call `function(thread_index)` on `thread_count` threads that start together."""
    barrier = Barrier(thread_count)

    def call_after_barrier(thread_index: int) -> Result:
        barrier.wait()
        return function(thread_index)

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(call_after_barrier, range(thread_count)))
