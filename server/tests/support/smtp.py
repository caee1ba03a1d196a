"""A loopback SMTP listener that records messages and logins."""

import asyncio
import base64
import email
from contextlib import asynccontextmanager

from hirfa.config import SmtpSettings


class SmtpListener:
    """`security` has the values of `HIRFA_SMTP_SECURITY`; "starttls" and "tls" need a context."""

    def __init__(self, security, tls_context):
        self.security = security
        self.tls_context = tls_context
        self.port = None
        self.messages = []
        self.logins = []
        self.plaintext_commands = []
        self.rejected_command = None

    def build_settings(self, **overrides):
        return build_smtp_settings(self.port, **overrides)

    async def handle_connection(self, reader, writer):
        writer.write(b"220 ready\r\n")
        try:
            async for line in reader:
                await self.handle_command(line.decode().strip(), reader, writer)
        finally:
            writer.close()

    async def handle_command(self, line, reader, writer):
        command = line.split()[0].upper()
        if writer.get_extra_info("ssl_object") is None:
            self.plaintext_commands.append(command)

        match command:
            case self.rejected_command:
                # Real relays also quote the argument, such as the recipient.
                writer.write(f"550 rejected: {line}\r\n".encode())
            case "EHLO" if self.security == "starttls":
                writer.write(b"250-localhost\r\n250-STARTTLS\r\n250 AUTH PLAIN\r\n")
            case "EHLO":
                writer.write(b"250-localhost\r\n250 AUTH PLAIN\r\n")
            case "STARTTLS":
                writer.write(b"220 ready\r\n")
                await writer.start_tls(self.tls_context)
            case "AUTH":
                _, username, password = base64.b64decode(line.split()[2]).decode().split("\0")
                self.logins.append((username, password))
                writer.write(b"235 authenticated\r\n")
            case "DATA":
                writer.write(b"354 send data\r\n")
                content = await reader.readuntil(b"\r\n.\r\n")
                self.messages.append(email.message_from_bytes(content.removesuffix(b".\r\n")))
                writer.write(b"250 queued\r\n")
            case "QUIT":
                writer.write(b"221 closing\r\n")
            case _:
                writer.write(b"250 ok\r\n")


def build_smtp_settings(port, **overrides):
    return SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=port,
        smtp_sender="codes@hirfa.test",
        sms_gateway_domain="sms.test",
        **overrides,
    )


@asynccontextmanager
async def run_smtp_listener(security="none", tls_context=None):
    listener = SmtpListener(security, tls_context)
    server = await asyncio.start_server(
        listener.handle_connection, "127.0.0.1", 0, ssl=tls_context if security == "tls" else None
    )
    async with server:
        listener.port = server.sockets[0].getsockname()[1]
        yield listener
