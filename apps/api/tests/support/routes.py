"""The application's route table. A route that is not listed as public or /v1 is an owner route."""

from typing import NamedTuple

from fastapi.routing import iter_route_contexts
from starlette.routing import compile_path

from unsaid.app import ROUTERS

_PUBLIC_PATH_PREFIXES = (
    "/health",
    "/auth/link",
    "/auth/verify",
    "/auth/apple",
    "/public/",
    "/b/",
    "/replies",
    "/sign-in",
    "/.well-known/",
)


class Route(NamedTuple):
    method: str
    path: str

    def matches_request(self, request):
        path_pattern, _, _ = compile_path(self.path)
        return request.method == self.method and path_pattern.match(request.url.path)


_ROUTES = sorted(
    Route(method, route.path)
    for router in ROUTERS
    for route in iter_route_contexts(router.routes)
    for method in route.methods or ()
)
PUBLIC_ROUTES = [route for route in _ROUTES if route.path.startswith(_PUBLIC_PATH_PREFIXES)]
INTEGRATOR_ROUTES = [route for route in _ROUTES if route.path.startswith("/v1/")]
OWNER_ROUTES = [route for route in _ROUTES if route not in PUBLIC_ROUTES + INTEGRATOR_ROUTES]
