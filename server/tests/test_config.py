import pytest
from pydantic import ValidationError

from hirfa.config import Settings
from tests.support.smtp import build_smtp_settings


def test_empty_media_directory_is_not_the_working_directory(monkeypatch, settings):
    monkeypatch.setenv("HIRFA_MEDIA_DIRECTORY", "")

    with pytest.raises(ValidationError, match="media_directory"):
        Settings(database_url=settings.database_url, jwt_secret=settings.jwt_secret)


def test_smtp_login_requires_encryption():
    with pytest.raises(ValidationError, match="HIRFA_SMTP_SECURITY"):
        build_smtp_settings(587, smtp_security="none", smtp_username="hirfa")
