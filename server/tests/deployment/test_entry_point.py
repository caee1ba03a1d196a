import runpy

import pytest
from pydantic import ValidationError

pytestmark = pytest.mark.usefixtures("production_environment")


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "HIRFA_JWT_SECRET",
        "HIRFA_MEDIA_DIRECTORY",
        "HIRFA_SMTP_HOST",
        "HIRFA_SMTP_SENDER",
        "HIRFA_SMS_GATEWAY_DOMAIN",
    ],
)
def test_missing_setting_prevents_startup(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=f"(?i){name.removeprefix('HIRFA_')}"):
        runpy.run_module("hirfa.main")


@pytest.mark.parametrize("secret", ["0123456789abcdefghijklmnopqrstu", "x" * 64, "changeme" * 4])
def test_weak_secret_prevents_startup_without_being_printed(monkeypatch, secret):
    monkeypatch.setenv("HIRFA_JWT_SECRET", secret)

    with pytest.raises(ValidationError, match="jwt_secret") as exception_info:
        runpy.run_module("hirfa.main")

    assert secret not in str(exception_info.value)
