"""A minimal browser without JavaScript: it parses a page and submits the page's own forms."""

from dataclasses import dataclass, field
from html.parser import HTMLParser


@dataclass
class Form:
    url: str
    fields: dict = field(default_factory=dict)
    actions: list = field(default_factory=list)


class Page(HTMLParser):
    def __init__(self, client, response):
        super().__init__()
        self.response = response
        self.elements = []
        self.forms = []
        self._client = client
        self._text_parts = []
        self._text_area_name = None
        self.feed(response.text)

    @property
    def text(self):
        return " ".join("".join(self._text_parts).split())

    @property
    def fields(self):
        return self.forms[0].fields

    def submit_form(self, action, **fields):
        """Press the button with the value `action`, after typing `fields`."""
        (form,) = (form for form in self.forms if action in form.actions)
        response = self._client.post(form.url, data=form.fields | fields | {"action": action})
        return Page(self._client, response)

    def find_elements(self, tag):
        """Return the attributes of each element named `tag`."""
        return [attributes for name, attributes in self.elements if name == tag]

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        self.elements.append((tag, attributes))
        if tag == "form":
            self.forms.append(Form(attributes["action"]))
        elif tag == "button" and "value" in attributes:
            self.forms[-1].actions.append(attributes["value"])
        elif tag == "input" and (attributes.get("type") != "radio" or "checked" in attributes):
            self.forms[-1].fields[attributes["name"]] = attributes.get("value", "")
        elif tag == "textarea":
            self._text_area_name = attributes["name"]
            self.forms[-1].fields[self._text_area_name] = ""

    def handle_endtag(self, tag):
        self._text_area_name = None

    def handle_data(self, data):
        self._text_parts.append(data)
        if self._text_area_name:
            self.forms[-1].fields[self._text_area_name] += data


def open_page(client, url, **options):
    return Page(client, client.get(url, **options))


def open_box_page(client, box, **options):
    return open_page(client, f"/b/{box.slug}", **options)


def open_thread_page(client, reply_token):
    return open_page(client, "/replies").submit_form("open", reply_token=reply_token)
