"""Celery tasks.

PostgreSQL records what is left to do, and a task carries only a row id. Any task can therefore be
lost or run twice: `enqueue_due_mail` replaces a lost one, and a repeated one finds nothing due.
"""
