import secrets

import pytest
from pydantic import ValidationError

from stackhand.settings import Settings

VALID_SETTINGS = {"database_url": "postgresql:///stackhand", "secret_key": secrets.token_urlsafe()}


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"secret_key": "abcdefghijklmnop"}, "SECRET_KEY must have at least 32 characters"),
        ({"secret_key": "changeme" * 8}, "10 of them distinct"),
        ({"database_url": "mysql:///stackhand"}, "database_url"),
        ({"smtp_host": "127.0.0.1", "smtp_from": None}, "SMTP_FROM is required"),
    ],
)
def test_invalid_setting_is_refused(fields, message):
    with pytest.raises(ValidationError, match=message):
        Settings(**VALID_SETTINGS | fields)


def test_secret_key_has_no_default(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(database_url="postgresql:///stackhand")


def test_error_omits_the_value():
    with pytest.raises(ValidationError) as error:
        Settings(**VALID_SETTINGS | {"secret_key": "weak-secret"})

    assert "weak-secret" not in str(error.value)
