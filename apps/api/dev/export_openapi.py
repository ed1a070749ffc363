"""Writes openapi.json, from which the app's API client is generated."""

import json
from pathlib import Path

from dev.app import create_dev_app
from dev.config import DevEnvironment

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    document = create_dev_app(DevEnvironment()).openapi()
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n")
