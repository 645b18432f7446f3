"""SQLAlchemy models, one module per resource."""
