"""Paytide's sync server."""
