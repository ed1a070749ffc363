"""What distinguishes one submitter from another in the rate limiter. It is never stored."""

from dataclasses import dataclass


@dataclass(frozen=True, slots=True, repr=False)
class ClientIdentity:
    ip_address: str
    connection_id: str | None

    @property
    def connection_key(self) -> str:
        """Clients with no `connection_id` count as one connection per IP address."""
        return f"id:{self.connection_id}" if self.connection_id else f"ip:{self.ip_address}"
