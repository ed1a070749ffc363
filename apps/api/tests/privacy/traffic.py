"""One recognizable submitter's traffic on every public route, page and socket event."""

import json
import re
from uuid import uuid4

from tests.pages.browser import open_page, open_thread_page
from tests.support.sockets import SocketClient, open_websocket
from tests.support.submitter import Submitter

IP_ADDRESS = "203.0.113.77"
USER_AGENT = "DistinctiveBrowser/7.7"
CONNECTION_ID = "distinctive-connection-id"
QUERY_VALUE = "distinctive-query-value"
EMAIL = "distinctive.sender@example.edu"
DISPLAY_NAME = "Distinctive Name"
BODY = "Distinctive suggestion text."
FOLLOW_UP = "Distinctive follow-up text."
PASSWORD = "distinctive-password"
REPLY_TOKEN = "0123456789ABCDEFGHJKMNPQRS"

HEADERS = {
    "X-Forwarded-For": IP_ADDRESS,
    "User-Agent": USER_AGENT,
    "X-Connection-Id": CONNECTION_ID,
    "X-Reply-Token": REPLY_TOKEN,
}


class SubmitterTraffic:
    """Records each HTTP request, and each value that could identify the submitter."""

    def __init__(self, server, smtp_server, box):
        self.requests = []
        self.identifying_values = {
            *HEADERS.values(),
            *(QUERY_VALUE, EMAIL, DISPLAY_NAME, BODY, FOLLOW_UP, PASSWORD),
            # Also finds a value that was truncated or escaped.
            "distinctive",
        }
        self._server = server
        self._smtp_server = smtp_server
        self._box = box
        self._channel_token = box["channels"][0]["token"]
        self._client = server.client
        self._client.headers.update(HEADERS)
        self._client.event_hooks["request"].append(self.requests.append)
        self._submitter = Submitter(self._client, box["slug"])
        self._submitter.headers = HEADERS

    def request_email_code(self):
        access_token = self._submitter.get_password_token(PASSWORD)
        attempt = self._submitter.request_email_code(EMAIL, accessToken=access_token)
        return attempt.raise_for_status().json() | {"accessToken": access_token}

    def submit_from_app(self):
        self._client.get(f"/public/boxes/{self._box['slug']}").raise_for_status()
        self._submitter.open_box(channelToken=self._channel_token).raise_for_status()
        attempt = self.request_email_code()
        grant = self._submitter.verify_email_code(**attempt, code=self._get_latest_code()).json()
        self._submitter.submit_suggestion(
            **grant,
            replyToken=REPLY_TOKEN,
            body=BODY,
            displayName=DISPLAY_NAME,
            channelToken=self._channel_token,
        ).raise_for_status()
        follow_up = {"id": str(uuid4()), "body": FOLLOW_UP}
        self._client.post("/public/thread/messages", json=follow_up).raise_for_status()
        self._client.get("/public/thread").raise_for_status()
        self.identifying_values.add(grant["accessToken"])

    def submit_from_pages(self):
        query = {"c": self._channel_token, "utm_source": QUERY_VALUE}
        page = open_page(self._client, f"/b/{self._box['slug']}", params=query)
        # The cookie is Secure, so the client's own jar would not send it over plain HTTP.
        connection_id = page.response.cookies["connection_id"]
        self._client.headers["Cookie"] = f"connection_id={connection_id}"
        page = page.submit_form("verify_password", password=PASSWORD)
        page = page.submit_form("request_code", email=EMAIL)
        page.response.raise_for_status()
        page = page.submit_form("verify_code", code=self._get_latest_code())
        page.submit_form("submit", body=BODY, display_name=DISPLAY_NAME).response.raise_for_status()
        reply_token = page.fields["reply_token"]
        thread_page = open_thread_page(self._client, reply_token)
        thread_page.submit_form("follow_up", body=FOLLOW_UP).response.raise_for_status()
        self.identifying_values |= {connection_id, reply_token, page.fields["access_token"]}

    def call_remaining_routes(self):
        for path in (
            "/health",
            "/health/database",
            "/sign-in",
            "/static/pages.css",
            "/.well-known/apple-app-site-association",
            "/.well-known/assetlinks.json",
            "/socket.io/",
            f"/b/{self._box['slug']}",
            f"/public/logos/{uuid4()}",
            f"/{QUERY_VALUE}",
        ):
            for method in ("GET", "HEAD"):
                query = {"EIO": 4, "transport": "websocket", "sid": QUERY_VALUE}
                self._client.request(method, path, params=query)
        for path in ("/auth/link", "/auth/verify", "/auth/apple"):
            credentials = dict.fromkeys(
                ["token", "identityToken", "authorizationCode", "nonce"], BODY
            )
            self._client.post(
                path, json=credentials | {"email": "a@example.org", "timeZone": "UTC"}
            )

    def withdraw_suggestion(self):
        self._client.delete("/public/thread").raise_for_status()

    def send_socket_packets(self):
        """Send malformed packets, then join the thread and return the acknowledgement."""
        with open_websocket(self._server.url, HEADERS) as connection:
            SocketClient(connection, {"sessionToken": BODY})
        with open_websocket(self._server.url, HEADERS) as connection:
            socket = SocketClient(connection, None)
            for packet in (
                f'42["{BODY}',
                f"40/{QUERY_VALUE},",
                f'42/{QUERY_VALUE},["thread:join"]',
                "42" + json.dumps([BODY, EMAIL]),
                "42" + json.dumps(["thread:join", BODY, EMAIL]),
            ):
                socket.send_frame(packet)
            socket.emit("box:join", {"boxId": BODY})
            socket.emit("thread:join", {"replyToken": [BODY]})
            acknowledgement = socket.emit("thread:join", {"replyToken": REPLY_TOKEN})
            socket.send_frame(BODY)
        return acknowledgement

    def resend_request(self, request, content=None):
        """Send `request` again, with `content` as its body if given, and return the status code."""
        headers = request.headers.copy()
        headers.pop("Content-Length", None)
        return self._client.request(
            request.method, request.url, headers=headers, content=content or request.content
        ).status_code

    def _get_latest_code(self):
        return re.search(r"\b\d{6}\b", self._smtp_server.get_latest_text())[0]
