"""Server configuration, read from environment variables."""

from enum import StrEnum
from functools import cache
from typing import Self

from pydantic import EmailStr, Field, PositiveInt, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10
    """Maximum number of pooled connections of one process."""
    secret_key: SecretStr
    broker_url: str | None = Field(default=None, repr=False)
    """Celery broker. Defaults to the database at `database_url`."""

    smtp_host: str | None = None
    """Without it, receipts can be printed but not emailed."""
    smtp_port: PositiveInt = 587
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_from: EmailStr | None = None

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        key = secret_key.get_secret_value()
        if len(key) < MIN_SECRET_KEY_LENGTH or len(set(key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS:
            raise ValueError(
                f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters, "
                f"{MIN_SECRET_KEY_DISTINCT_CHARACTERS} of them distinct; "
                "generate one with `openssl rand -base64 32`"
            )
        return secret_key

    @model_validator(mode="after")
    def validate_smtp_sender(self) -> Self:
        if self.smtp_host and not self.smtp_from:
            raise ValueError("SMTP_FROM is required when SMTP_HOST is set")
        return self


@cache
def get_settings() -> Settings:
    return Settings()
