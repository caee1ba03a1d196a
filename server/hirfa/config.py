"""Settings, read from environment variables."""

from pathlib import Path
from typing import Literal, Self
from zoneinfo import ZoneInfo

from babel.numbers import is_currency
from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_DISTINCT_SECRET_CHARACTERS = 8


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="HIRFA_", env_ignore_empty=True, validate_by_name=True, hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    """The only settings that migrations and the CLI need."""

    database_url: str = Field(
        validation_alias="DATABASE_URL", pattern=r"^postgres(ql)?://", repr=False
    )


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    media_directory: Path
    database_pool_size: int = Field(default=10, ge=1)
    code_requests_per_ip_per_hour: int = Field(default=100, ge=1)
    country: str = Field(default="AE", pattern=r"^[A-Z]{2}$")
    currency: str = "AED"
    time_zone: ZoneInfo = ZoneInfo("Asia/Dubai")
    map_lat: float = Field(default=25.2048, ge=-90, le=90)
    map_lng: float = Field(default=55.2708, ge=-180, le=180)

    @field_validator("jwt_secret")
    @classmethod
    def validate_jwt_secret(cls, secret: SecretStr) -> SecretStr:
        if len(set(secret.get_secret_value())) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError(
                f"HIRFA_JWT_SECRET has fewer than {MIN_DISTINCT_SECRET_CHARACTERS} distinct "
                "characters; generate one with `openssl rand -hex 32`"
            )
        return secret

    @field_validator("currency")
    @classmethod
    def validate_currency(cls, currency: str) -> str:
        if not is_currency(currency):
            raise ValueError(f"'{currency}' is not an ISO 4217 currency code")
        return currency


class SmtpSettings(EnvironmentSettings):
    smtp_host: str = Field(min_length=1)
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = Field(pattern=r"^.+@.+$")
    sms_gateway_domain: str = Field(min_length=1)

    @model_validator(mode="after")
    def validate_login_encryption(self) -> Self:
        if self.smtp_username and self.smtp_security == "none":
            raise ValueError("HIRFA_SMTP_USERNAME requires HIRFA_SMTP_SECURITY 'starttls' or 'tls'")
        return self
