from collections import deque

from unsaid.core.mail import Mail

MAX_MAIL_COUNT = 1000


class InMemoryMailer:
    def __init__(self) -> None:
        self.sent: deque[Mail] = deque(maxlen=MAX_MAIL_COUNT)

    async def send(self, mail: Mail) -> None:
        self.sent.append(mail)
