"""Request and response schemas, which are also the source of openapi.json."""
