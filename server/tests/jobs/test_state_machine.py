"""Runs generated sequences of actions against the API and against a model of one job."""

import asyncio

import hypothesis
from hypothesis import strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from hirfa.models import Job, Quote
from tests.support.bodies import build_quote_body

PRO_COUNT = 3
PRO_INDEXES = strategies.integers(0, PRO_COUNT - 1)
QUOTE_INDEXES = strategies.integers(0, 9)
HYPOTHESIS_SETTINGS = hypothesis.settings(
    max_examples=15,
    stateful_step_count=8,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)


class JobStateMachine(RuleBasedStateMachine):
    """Hypothesis is synchronous, so this runs in a thread and submits coroutines to `loop`."""

    def __init__(self, loop, factory, pros):
        super().__init__()
        self.loop = loop
        self.factory = factory
        self.api_client = factory.api_client
        self.pros = pros

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def post_action(self, path, user, body=None, *, is_allowed):
        response = self.run_coroutine(self.api_client.post(path, json=body, user=user))
        assert response.status_code in ({200, 201} if is_allowed else {404, 409}), response.text
        return response.json()

    @initialize(is_hired=strategies.booleans())
    def post_job(self, is_hired):
        self.job = self.run_coroutine(self.factory.create_job())
        self.status = "open"
        self.hired_pro = None
        self.active_quote_ids_by_pro = {}
        # `(pro, quote id)` of every quote, the replaced and withdrawn ones included.
        self.quote_history = []
        self.send_quote(pro_index=0)
        self.send_quote(pro_index=1)
        # Short sequences rarely reach a hire, so some start with one.
        if is_hired:
            self.hire_quote(quote_index=0)

    @rule(pro_index=PRO_INDEXES)
    def send_quote(self, pro_index):
        pro = self.pros[pro_index]
        is_allowed = self.status == "open"
        path = f"/jobs/{self.job.id}/quotes"
        quote = self.post_action(path, pro, build_quote_body(), is_allowed=is_allowed)
        if is_allowed:
            self.active_quote_ids_by_pro[pro] = quote["id"]
            self.quote_history.append((pro, quote["id"]))

    def is_quote_sent(self, quote_id):
        return self.status == "open" and quote_id in self.active_quote_ids_by_pro.values()

    @rule(quote_index=QUOTE_INDEXES)
    def withdraw_quote(self, quote_index):
        pro, quote_id = self.quote_history[quote_index % len(self.quote_history)]
        is_allowed = self.is_quote_sent(quote_id)
        self.post_action(f"/quotes/{quote_id}/withdraw", pro, is_allowed=is_allowed)
        if is_allowed:
            del self.active_quote_ids_by_pro[pro]

    @rule(quote_index=QUOTE_INDEXES)
    def hire_quote(self, quote_index):
        pro, quote_id = self.quote_history[quote_index % len(self.quote_history)]
        is_allowed = self.is_quote_sent(quote_id)
        body = {"quoteId": quote_id}
        self.post_action(f"/jobs/{self.job.id}/hire", self.job.owner, body, is_allowed=is_allowed)
        if is_allowed:
            self.status = "hired"
            self.hired_pro = pro

    @rule()
    def complete_job(self):
        is_allowed = self.status == "hired"
        self.post_action(f"/jobs/{self.job.id}/complete", self.job.owner, is_allowed=is_allowed)
        if is_allowed:
            self.status = "completed"

    @rule()
    def cancel_job(self):
        is_allowed = self.status in ("open", "hired")
        self.post_action(f"/jobs/{self.job.id}/cancel", self.job.owner, is_allowed=is_allowed)
        if is_allowed:
            self.status = "cancelled"

    @rule()
    def expire_job(self):
        self.run_coroutine(self.factory.expire_job(self.job))
        if self.status == "open":
            self.status = "expired"

    async def load_rows(self):
        async with self.factory.session_factory() as session:
            job = await session.get_one(Job, self.job.id)
            quotes = await session.scalars(select(Quote).filter_by(job_id=job.id))
            return job, quotes.all()

    def get_expected_quote_status(self, pro):
        if self.status == "open":
            return "sent"
        return "hired" if pro == self.hired_pro else "declined"

    @invariant()
    def check_rows_match_the_model(self):
        job, quotes = self.run_coroutine(self.load_rows())
        active_quotes = [quote for quote in quotes if quote.status != "withdrawn"]

        assert job.effective_status == self.status
        assert job.quote_count == len(active_quotes)
        assert {str(quote.id): quote.effective_status for quote in active_quotes} == {
            quote_id: self.get_expected_quote_status(pro)
            for pro, quote_id in self.active_quote_ids_by_pro.items()
        }

    @invariant()
    def check_only_the_hired_pair_has_contacts(self):
        is_hired = self.status in ("hired", "completed")
        hired_pair = [self.job.owner, self.hired_pro] if is_hired else []

        for user in [self.job.owner, *self.pros]:
            path = f"/jobs/{self.job.id}/contact"
            response = self.run_coroutine(self.api_client.get(path, user=user))
            assert response.status_code == (200 if user in hired_pair else 404)


async def test_invariants_hold_for_generated_action_sequences(factory):
    loop = asyncio.get_running_loop()
    pros = [await factory.create_pro() for _ in range(PRO_COUNT)]

    @hypothesis.seed(1)
    def create_state_machine():
        return JobStateMachine(loop, factory, pros)

    await asyncio.to_thread(
        run_state_machine_as_test, create_state_machine, settings=HYPOTHESIS_SETTINGS
    )
