from fastapi import APIRouter, Depends, status

from hirfa.auth.dependencies import CurrentPro, authenticate_request
from hirfa.dependencies import DatabaseSession, PathId
from hirfa.pros import service
from hirfa.pros.schemas import PublicPro, PublicWorkPhoto, WorkPhotoInput

router = APIRouter(tags=["pros"])


@router.get("/pros/{id}", dependencies=[Depends(authenticate_request)])
async def get_pro(pro_id: PathId, session: DatabaseSession) -> PublicPro:
    return PublicPro.model_validate(await service.get_pro(session, pro_id))


@router.post("/me/work-photos", status_code=status.HTTP_201_CREATED)
async def add_work_photo(
    body: WorkPhotoInput, session: DatabaseSession, pro: CurrentPro
) -> PublicWorkPhoto:
    work_photo = await service.add_work_photo(session, body, pro_id=pro.id)
    return PublicWorkPhoto.model_validate(work_photo)


@router.delete("/me/work-photos/{id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_work_photo(photo_id: PathId, session: DatabaseSession, pro: CurrentPro) -> None:
    await service.delete_work_photo(session, photo_id=photo_id, pro_id=pro.id)
