from sqlalchemy import func, make_url, select, update

from hirfa.database import open_session
from hirfa.models import Job
from tests.support.api_client import ApiClient


async def test_connection_uses_utc_whatever_the_configured_time_zone(database_url):
    url = make_url(database_url).update_query_dict({"timezone": "Asia/Dubai"})

    async with open_session(url.render_as_string(hide_password=False)) as session:
        assert await session.scalar(select(func.current_setting("timezone"))) == "UTC"


async def test_connection_that_served_the_feed_still_rolls_back(build_app, job, pro):
    app = build_app(database_pool_size=1)
    await ApiClient.for_app(app).get_json("/feed", user=pro)

    async with app.state.session_factory() as session:
        await session.execute(update(Job).values(title="Uncommitted title"))
        await session.rollback()

        assert await session.scalar(select(Job.title)) == job.data["title"]
