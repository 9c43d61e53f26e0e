"""Runs FFmpeg's parsing of an upload in a child process with a memory and a CPU limit.

A 2 KB MP4 can declare millions of samples, for which FFmpeg builds an index of several gigabytes.
"""

import os
import pickle
import pkgutil
import resource
import signal
import subprocess
import sys
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from threading import Semaphore
from typing import IO, TypeVar

from mediafiles.errors import InvalidMediaError

RESOURCE_LIMITS = {
    resource.RLIMIT_DATA: 512 * 1024 * 1024,
    resource.RLIMIT_CPU: 20,
    resource.RLIMIT_CORE: 0,
}
MAX_CHILD_COUNT = 4
# A file can cause these signals. Any other failure says nothing about the file.
DECODER_SIGNALS = {signal.SIGABRT, signal.SIGFPE, signal.SIGSEGV, signal.SIGXCPU}

ResultT = TypeVar("ResultT")

_child_semaphore = Semaphore(MAX_CHILD_COUNT)


def run_isolated(function: Callable[[IO[bytes]], ResultT], file: IO[bytes]) -> ResultT:
    """Return `function(file)`. `file` must be on disk, and `function` must not need Django."""
    child = _run_child(f"{function.__module__}:{function.__name__}", file)
    if -child.returncode in DECODER_SIGNALS:
        raise InvalidMediaError(f"The decoder stopped: {signal.strsignal(-child.returncode)}")
    if child.returncode != 0:
        raise ChildProcessError(f"{function.__name__} exited with status {child.returncode}")
    result, error_message = pickle.loads(child.stdout)
    if error_message:
        raise InvalidMediaError(error_message)
    return result


def _run_child(function_name: str, file: IO[bytes]) -> subprocess.CompletedProcess[bytes]:
    # The child shares the descriptor's offset, which the buffer of `file` assumes is unchanged.
    offset = os.lseek(file.fileno(), 0, os.SEEK_CUR)
    with _child_semaphore:
        child = subprocess.run(
            [sys.executable, "-m", __name__, function_name],
            cwd=Path(__file__).parents[1],
            stdin=file,
            stdout=subprocess.PIPE,
        )
    os.lseek(file.fileno(), offset, os.SEEK_SET)
    return child


def _call_with_limits(function_name: str) -> tuple[object, str]:
    function = pkgutil.resolve_name(function_name)
    for resource_id, limit in RESOURCE_LIMITS.items():
        # A system may refuse a limit, or have a lower one already.
        with suppress(ValueError):
            resource.setrlimit(resource_id, (limit, resource.getrlimit(resource_id)[1]))
    try:
        return function(sys.stdin.buffer), ""
    except InvalidMediaError as error:
        return None, error.message


if __name__ == "__main__":
    pickle.dump(_call_with_limits(sys.argv[1]), sys.stdout.buffer)
