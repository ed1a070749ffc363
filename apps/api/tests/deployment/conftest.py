from unittest.mock import patch

import pytest
from typer.testing import CliRunner

from unsaid import cli
from unsaid.core.production_config import ProductionSettings


@pytest.fixture
def uvicorn_run():
    with patch("uvicorn.run") as mock:
        yield mock


@pytest.fixture
def invoke_cli(production_environment, uvicorn_run):
    """Run `unsaid` in this process. Keyword arguments override variables, and None unsets one."""
    unset_variables = dict.fromkeys(name.upper() for name in ProductionSettings.model_fields)

    def invoke_command(*arguments, **overrides):
        environment = unset_variables | production_environment | overrides
        return CliRunner().invoke(cli.app, arguments, env=environment, catch_exceptions=False)

    return invoke_command
