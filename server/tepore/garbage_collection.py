"""Keeps the cyclic garbage collector's pauses out of a command's round trip."""

import gc

# A telemetry batch keeps fewer objects than this alive, and reference counting frees most of them.
# At the default threshold, each batch is scanned dozens of times on its way through.
ALLOCATION_THRESHOLD = 50_000


def tune_garbage_collector() -> None:
    """Call once in a long-running process, after the application is loaded."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
