"""The files that let a link open the app, and the page that a sign-in link opens without it."""

from fastapi import APIRouter, Response
from fastapi.responses import JSONResponse

from unsaid.core.dependencies import RequestContext
from unsaid.pages.rendering import render_page

router = APIRouter()

# AndroidManifest.xml lists the same paths.
APP_LINK_PATHS = ("/b/*", "/replies", "/sign-in")


@router.get("/sign-in")
async def show_sign_in_page() -> Response:
    """The sign-in token is in the URL fragment, so this request cannot spend it."""
    return render_page("sign_in.html", show_product_name=True)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_app_site_association(context: RequestContext) -> Response:
    app_id = f"{context.settings.apple_team_id}.{context.settings.apple_bundle_id}"
    components = [{"/": path} for path in APP_LINK_PATHS]
    return JSONResponse({"applinks": {"details": [{"appIDs": [app_id], "components": components}]}})


@router.get("/.well-known/assetlinks.json")
async def get_android_asset_links(context: RequestContext) -> Response:
    target = {
        "namespace": "android_app",
        "package_name": context.settings.android_package_name,
        "sha256_cert_fingerprints": context.settings.android_certificate_fingerprints,
    }
    relation = ["delegate_permission/common.handle_all_urls"]
    return JSONResponse([{"relation": relation, "target": target}])
