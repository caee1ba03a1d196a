"""Settings, read from environment variables."""

from pathlib import Path
from typing import Literal
from zoneinfo import ZoneInfo

from babel.numbers import is_currency
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="HIRFA_", validate_by_name=True, hide_input_in_errors=True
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

    @field_validator("currency")
    @classmethod
    def validate_currency(cls, currency: str) -> str:
        if not is_currency(currency):
            raise ValueError(f"'{currency}' is not an ISO 4217 currency code")
        return currency


class SmtpSettings(EnvironmentSettings):
    smtp_host: str = Field(min_length=1)
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = Field(min_length=1)
    sms_gateway_domain: str = Field(min_length=1)
