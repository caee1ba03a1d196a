PHONE = "+971501234567"


class SignInFlow:
    """Requests and verifies codes for one phone number."""

    def __init__(self, api_client, otp_sender, phone=PHONE):
        self.api_client = api_client
        self.otp_sender = otp_sender
        self.phone = phone

    @property
    def latest_code(self):
        return self.otp_sender.codes_by_phone[self.phone]

    async def request_code(self):
        return await self.api_client.post("/auth/request", json={"phone": self.phone})

    async def verify_code(self, code=None):
        body = {"phone": self.phone, "code": code or self.latest_code}
        return await self.api_client.post("/auth/verify", json=body)

    async def verify_wrong_code(self):
        return await self.verify_code("111111" if self.latest_code == "000000" else "000000")

    async def exhaust_new_code(self):
        await self.request_code()
        for _ in range(5):
            await self.verify_wrong_code()

    async def sign_in(self):
        await self.request_code()
        return await self.verify_code()
