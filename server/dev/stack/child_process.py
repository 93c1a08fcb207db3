"""A child process that can be stopped, killed and started again."""

import contextlib
import signal
import subprocess
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import Path

import psutil

from dev.stack.polling import wait_until

STOP_TIMEOUT_SECONDS = 5


@dataclass
class ChildProcess:
    command: Sequence[str]
    working_directory: Path
    environment: Mapping[str, str] | None = None
    log_path: Path | None = None
    """Receives stdout and stderr. With None, the process inherits them."""
    user: str | None = None
    _process: psutil.Popen | None = field(default=None, init=False)

    def start(self) -> None:
        with self.log_path.open("a") if self.log_path else contextlib.nullcontext() as log_file:
            self._process = psutil.Popen(
                self.command,
                cwd=self.working_directory,
                env=self.environment,
                user=self.user,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
            )

    def list_process_tree(self) -> list[psutil.Process]:
        """Return the process and its descendants, or an empty list if it is not running."""
        if self._process is None or self._process.poll() is not None:
            return []
        return [self._process, *self._process.children(recursive=True)]

    def kill(self) -> None:
        """Send SIGKILL to the whole process tree, as a crash of its machine would."""
        _kill_processes(self.list_process_tree())
        # Reaps it. PostgreSQL does not start while the process in its lock file exists.
        if self._process:
            self._process.wait()

    @contextlib.contextmanager
    def stall(self) -> Iterator[None]:
        """Stop the process tree with SIGSTOP for the block. Its connections stay open."""
        root, *_ = self.list_process_tree()
        # The root first, so that it forks no child that would be missed.
        root.suspend()
        processes = self.list_process_tree()
        try:
            _send_signal(processes, signal.SIGSTOP)
            yield
        finally:
            _send_signal(processes, signal.SIGCONT)


def stop_processes(children: Iterable[ChildProcess]) -> None:
    """Send SIGTERM to all `children`, then SIGKILL to what outlives STOP_TIMEOUT_SECONDS."""
    trees = [tree for child in children if (tree := child.list_process_tree())]
    for root, *_ in trees:
        root.terminate()
    processes = [process for tree in trees for process in tree]
    _, survivors = psutil.wait_procs(processes, timeout=STOP_TIMEOUT_SECONDS)
    _kill_processes(survivors)


def _kill_processes(processes: list[psutil.Process]) -> None:
    _send_signal(processes, signal.SIGKILL)
    wait_until(lambda: all(map(_has_exited, processes)), "the killed processes exit")


def _has_exited(process: psutil.Process) -> bool:
    # An orphan stays a zombie until the init process reaps it, which can take seconds.
    try:
        return process.status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True


def _send_signal(processes: list[psutil.Process], signal_number: signal.Signals) -> None:
    for process in processes:
        with contextlib.suppress(psutil.NoSuchProcess):
            process.send_signal(signal_number)
