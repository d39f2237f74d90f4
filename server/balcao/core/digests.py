import hashlib


def compute_digest(value: str) -> bytes:
    """Hash a token or key for storage and lookup."""
    return hashlib.sha256(value.encode()).digest()
