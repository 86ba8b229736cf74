import pytest


@pytest.fixture
def list_photo_files(settings):
    return lambda: [path for path in settings.photo_directory.rglob("*") if path.is_file()]
