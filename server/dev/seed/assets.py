from pathlib import Path

ASSETS_DIRECTORY = Path(__file__).parent.parent / "assets"


def read_portrait(name: str) -> bytes:
    return (ASSETS_DIRECTORY / "portraits" / f"{name}.jpg").read_bytes()
