from uuid import uuid4

import pytest

from balcao.commands.support import load_settings
from balcao.core.settings import Settings
from balcao.production import checks
from dev.settings import create_development_settings


def test_missing_secrets_name_the_command_that_generates_them(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .* python -m balcao generate-keys"):
        load_settings(Settings)


def test_unmigrated_database_names_the_migrate_command():
    with pytest.raises(SystemExit, match="Run: python -m balcao migrate"):
        checks.check_database(create_development_settings("postgres"))


def test_missing_database_names_its_setting():
    with pytest.raises(SystemExit, match=r"does not exist.* DATABASE_URL"):
        checks.check_database(create_development_settings(f"balcao_test_{uuid4().hex}"))


def test_unwritable_media_directory_names_its_setting(tmp_path):
    (tmp_path / "file").touch()

    with pytest.raises(SystemExit, match="Correct MEDIA_DIRECTORY"):
        checks.check_media_directory(tmp_path / "file" / "media")


def test_unbuilt_portal_names_the_build_command(tmp_path):
    with pytest.raises(SystemExit, match="Run: npm run build:portal"):
        checks.check_portal_directory(tmp_path / "dist")
