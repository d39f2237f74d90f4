"""Renders the map tiles that the app bundles. The API server does not import it."""
