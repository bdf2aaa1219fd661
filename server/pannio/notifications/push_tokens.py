from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pannio.accounts.models import Login
from pannio.notifications.models import PushToken
from pannio.notifications.schemas import PushTokenRequest


def replace_push_token(session: Session, login_id: UUID, request: PushTokenRequest) -> None:
    """Make the device token the only one of `login_id`, and take it from any other login."""
    session.execute(delete(PushToken).where(PushToken.login_id == login_id))
    values = {"login_id": login_id, "platform": request.platform}
    session.execute(
        insert(PushToken)
        .values(device_token=request.device_token, **values)
        .on_conflict_do_update(index_elements=[PushToken.device_token], set_=values)
    )


def group_push_tokens_by_user(
    session: Session, user_ids: Collection[UUID], now: datetime
) -> defaultdict[UUID, list[PushToken]]:
    statement = (
        select(Login.user_id, PushToken)
        .join(PushToken)
        .where(Login.user_id.in_(user_ids), Login.expires_at > now)
    )
    tokens_by_user_id = defaultdict(list)
    for user_id, token in session.execute(statement):
        tokens_by_user_id[user_id].append(token)
    return tokens_by_user_id
