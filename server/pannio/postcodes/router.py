from typing import Annotated

from fastapi import APIRouter, Path

from pannio.accounts.dependencies import CurrentUser
from pannio.postcodes.queries import resolve_postcode
from pannio.postcodes.schemas import Postcode

router = APIRouter(tags=["postcodes"])


@router.get("/postcodes/{postcode}")
def get_postcode(postcode: Annotated[str, Path(max_length=20)], _user: CurrentUser) -> Postcode:
    return resolve_postcode(postcode)
