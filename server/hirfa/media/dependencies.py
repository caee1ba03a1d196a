from typing import Annotated

from fastapi import Depends, Request

from hirfa.media.storage import MediaStorage


async def get_storage(request: Request) -> MediaStorage:
    storage: MediaStorage = request.app.state.storage
    return storage


Storage = Annotated[MediaStorage, Depends(get_storage)]
