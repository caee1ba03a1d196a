"""A loopback SMTP listener that records messages. It offers neither STARTTLS nor AUTH."""

import asyncio
import email
from contextlib import asynccontextmanager

from hirfa.config import SmtpSettings


class SmtpListener:
    def __init__(self):
        self.port = None
        self.messages = []

    def build_settings(self, **overrides):
        return SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=self.port,
            smtp_sender="codes@hirfa.test",
            sms_gateway_domain="sms.test",
            **overrides,
        )

    async def handle_connection(self, reader, writer):
        writer.write(b"220 ready\r\n")
        async for line in reader:
            command = line.strip().upper()
            if command == b"QUIT":
                writer.write(b"221 closing\r\n")
                break
            if command == b"DATA":
                writer.write(b"354 send data\r\n")
                content = await reader.readuntil(b"\r\n.\r\n")
                self.messages.append(email.message_from_bytes(content.removesuffix(b".\r\n")))
            writer.write(b"250 ok\r\n")
        writer.close()


@asynccontextmanager
async def run_smtp_listener():
    listener = SmtpListener()
    async with await asyncio.start_server(listener.handle_connection, "127.0.0.1", 0) as server:
        listener.port = server.sockets[0].getsockname()[1]
        yield listener
