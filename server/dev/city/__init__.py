"""Generates the fictional city of Vale Sereno and renders its map tiles."""
