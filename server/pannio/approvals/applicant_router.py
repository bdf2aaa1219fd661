from typing import Annotated

from fastapi import APIRouter, Query

from pannio.accounts.dependencies import CurrentWorkshopUser
from pannio.approvals import submission
from pannio.approvals.models import ApplicationKind
from pannio.approvals.queries import get_application
from pannio.approvals.request_schemas import ApplicationRequest
from pannio.approvals.requirements import list_requirements
from pannio.approvals.responses import build_application_response, build_approval_response
from pannio.approvals.schemas import ApplicationResponse, ApprovalResponse, CertificateRequirement
from pannio.core.dependencies import CurrentTime, DatabaseSession
from pannio.core.pagination import Page
from pannio.media.signing import RequestMediaSigner
from pannio.workshops.models import ServiceCategory
from pannio.workshops.queries import find_membership

router = APIRouter()


@router.get("/certificate-requirements")
async def list_certificate_requirements(
    _user: CurrentWorkshopUser,
    services: Annotated[
        list[ServiceCategory], Query(default_factory=list, max_length=len(ServiceCategory))
    ],
    kind: ApplicationKind = ApplicationKind.INITIAL,
) -> Page[CertificateRequirement]:
    return Page(items=list_requirements(kind, services))


@router.get("/me/approval")
def get_approval(
    user: CurrentWorkshopUser,
    session: DatabaseSession,
    signer: RequestMediaSigner,
    now: CurrentTime,
) -> ApprovalResponse:
    return build_approval_response(session, find_membership(session, user.id), signer, now)


@router.post("/applications", status_code=201)
def submit_application(
    body: ApplicationRequest,
    user: CurrentWorkshopUser,
    session: DatabaseSession,
    signer: RequestMediaSigner,
    now: CurrentTime,
) -> ApplicationResponse:
    application_id = submission.submit_application(session, user.id, body, now).id
    session.commit()
    return build_application_response(get_application(session, application_id), signer, now)
