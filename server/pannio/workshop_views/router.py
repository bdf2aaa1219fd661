from fastapi import APIRouter

router = APIRouter(tags=["workshop_views"])
