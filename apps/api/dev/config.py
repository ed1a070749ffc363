"""Settings with defaults that are safe only for development and tests."""

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from unsaid.core.config import Settings

# The production entry point refuses a key with so little entropy.
DEV_MASTER_KEY = SecretStr("de" * 32)


class DevEnvironment(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = "postgresql:///unsaid_dev"
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    preview_port: int = 5173

    @property
    def api_url(self) -> str:
        return f"http://{self.api_host}:{self.api_port}"

    @property
    def preview_urls(self) -> list[str]:
        return [f"http://{host}:{self.preview_port}" for host in ("127.0.0.1", "localhost")]


def build_dev_settings(database_url: str, public_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        redis_url=None,
        master_key=DEV_MASTER_KEY,
        public_url=public_url,
        support_email="support@unsaid.example",
        apple_team_id="DEVTEAM123",
        # The in-memory mailer has no latency to mask.
        email_code_response_seconds=0,
    )
