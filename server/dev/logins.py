"""The seeded accounts that a developer can sign in to. The simulation never acts for them."""

from dev.accounts import TEST_PASSWORD
from pannio.core.schemas import ApiModel


class DevLogin(ApiModel):
    label: str
    email: str
    password: str = TEST_PASSWORD


DRIVER = DevLogin(label="Driver", email="driver@example.com")
OWNER = DevLogin(label="Workshop owner", email="workshop@example.com")
MECHANIC = DevLogin(label="Employed mechanic", email="mechanic@example.com")
PENDING_APPLICANT = DevLogin(label="Pending applicant", email="applicant@example.com")
REJECTED_APPLICANT = DevLogin(label="Rejected applicant", email="rejected@example.com")
REVIEWER = DevLogin(label="Reviewer", email="reviewer@example.com")

DEV_LOGINS = [DRIVER, OWNER, MECHANIC, PENDING_APPLICANT, REJECTED_APPLICANT, REVIEWER]
