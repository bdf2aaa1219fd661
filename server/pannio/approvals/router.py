from fastapi import APIRouter

from pannio.approvals import applicant_router, review_router, workshop_router

router = APIRouter(tags=["approvals"])
router.include_router(applicant_router.router)
router.include_router(review_router.router)
router.include_router(workshop_router.router)
