from pathlib import Path

from pydantic import Field, SecretStr

from hirfa.config import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]


class DevSettings(Settings):
    """`Settings` with a default for each required value. The environment still overrides them."""

    database_url: str = Field(default="postgresql:///hirfa_dev", validation_alias="DATABASE_URL")
    jwt_secret: SecretStr = SecretStr("development-secret-not-for-production")
    media_directory: Path = SERVER_DIRECTORY / ".dev-media"
