"""Sync rules and database transactions, independent of the HTTP request."""
