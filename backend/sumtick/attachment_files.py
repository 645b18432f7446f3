"""PDF files on disk, each named after the id of its `Attachment` row."""

import os
from collections.abc import Iterable
from pathlib import Path
from uuid import UUID

from flask import current_app
from werkzeug.datastructures import FileStorage

FILE_NAME_PATTERN = "[0-9a-f]" * 32 + ".pdf"


def get_attachment_directory() -> Path:
    return Path(current_app.config["ATTACHMENT_DIRECTORY"])


def get_attachment_path(attachment_id: UUID) -> Path:
    return get_attachment_directory() / f"{attachment_id.hex}.pdf"


def save_attachment_file(attachment_id: UUID, upload: FileStorage) -> None:
    """Write `upload` and its directory entry to disk, so that both survive a power failure."""
    directory = get_attachment_directory()
    directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    with get_attachment_path(attachment_id).open("wb") as file:
        upload.save(file)
        file.flush()
        os.fsync(file.fileno())
    sync_directory(directory)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def list_attachment_file_ids() -> set[UUID]:
    return {UUID(path.stem) for path in get_attachment_directory().glob(FILE_NAME_PATTERN)}


def delete_attachment_files(attachment_ids: Iterable[UUID]) -> None:
    for attachment_id in attachment_ids:
        get_attachment_path(attachment_id).unlink(missing_ok=True)
