import shutil
from pathlib import Path
from typing import BinaryIO, Protocol


class Storage(Protocol):
    """Files addressed by a key of the form `directory/name`."""

    def save_file(self, key: str, content: BinaryIO) -> None: ...

    def get_path(self, key: str) -> Path: ...

    def delete_directory(self, directory: str) -> None: ...


class DiskStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def save_file(self, key: str, content: BinaryIO) -> None:
        path = self.get_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            shutil.copyfileobj(content, file)

    def get_path(self, key: str) -> Path:
        return self._root_directory / key

    def delete_directory(self, directory: str) -> None:
        path = self.get_path(directory)
        if path.exists():
            shutil.rmtree(path)
