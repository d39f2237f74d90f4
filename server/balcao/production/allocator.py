import ctypes
import platform

M_MMAP_THRESHOLD = -3
LARGE_BLOCK_BYTES = 1024 * 1024


def limit_retained_memory() -> None:
    """Make glibc return large blocks to the system when they are freed.

    By default it raises its threshold to the largest block seen, and a worker then keeps the
    150 MB of a decoded panorama until it exits.
    """
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).mallopt(M_MMAP_THRESHOLD, LARGE_BLOCK_BYTES)
