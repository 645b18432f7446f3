"""Composition of outgoing messages and their transfer to the SMTP server."""
