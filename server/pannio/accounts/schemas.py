import re
import unicodedata
from typing import Annotated, Literal

from email_validator import validate_email
from pydantic import AfterValidator, Field

from pannio.accounts.models import Role
from pannio.core.i18n import Language
from pannio.core.schemas import ApiModel, SingleLineText

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200
# Codes omit these letters, because they resemble digits.
CODE_LOOKALIKES = str.maketrans("OIİL", "0111")


def normalise_email(email: str) -> str:
    # A Turkish keyboard capitalises i as İ, whose lower case is not ASCII.
    lower_case_email = email.strip().replace("İ", "i").lower()
    return validate_email(
        lower_case_email, allow_smtputf8=False, check_deliverability=False
    ).normalized


def normalise_password(password: str) -> str:
    """Keyboards differ in whether they send a letter and its accent as one code point."""
    return unicodedata.normalize("NFC", password)


def normalise_code(code: str) -> str:
    return re.sub(r"\W", "", code).upper().translate(CODE_LOOKALIKES)


EmailAddress = Annotated[str, Field(max_length=254), AfterValidator(normalise_email)]
PersonName = Annotated[SingleLineText, Field(min_length=1, max_length=80)]
Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH), AfterValidator(normalise_password)]


class LoginRequest(ApiModel):
    email: EmailAddress
    password: Password


class EmailLinkRequest(ApiModel):
    email: EmailAddress
    language: Language = Field(default=Language.GERMAN, description="The language of the email.")


class VerifyEmailCodeRequest(ApiModel):
    """`name`, `role` and `language` apply only if the address has no account yet."""

    email: EmailAddress
    code: Annotated[str, Field(max_length=40), AfterValidator(normalise_code)]
    name: PersonName | None = None
    role: Literal[Role.DRIVER, Role.WORKSHOP_MEMBER] | None = None
    language: Language = Language.GERMAN


class SetPasswordRequest(ApiModel):
    password: Password = Field(min_length=MIN_PASSWORD_LENGTH)
