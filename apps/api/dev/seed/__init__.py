"""Sample data for development."""

from dev.seed.database import seed_database
from dev.seed.fixtures import router

__all__ = ["router", "seed_database"]
