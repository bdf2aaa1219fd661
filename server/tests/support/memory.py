import resource
from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context

import psutil


def run_with_memory_limit(max_added_bytes, function, *arguments):
    """Call `function` in a child process, whose address space may grow by `max_added_bytes`."""
    with ProcessPoolExecutor(1, get_context("spawn")) as executor:
        return executor.submit(limit_and_call, max_added_bytes, function, arguments).result()


def limit_and_call(max_added_bytes, function, arguments):
    max_bytes = psutil.Process().memory_info().vms + max_added_bytes
    resource.setrlimit(resource.RLIMIT_AS, (max_bytes, max_bytes))
    return function(*arguments)
