from typing import TypeVar

from sqlalchemy import ColumnExpressionArgument, Select, select

from pannio.core.models import Entity

Row = TypeVar("Row", bound=Entity)


def build_lock_statement(model: type[Row], *filters: ColumnExpressionArgument[bool]) -> Select[Row]:
    """Lock and reread the matching rows in id order. The lock order is user, workshop, job."""
    return (
        select(model)
        .where(*filters)
        .order_by(model.id)
        .with_for_update(of=model, key_share=True)
        .execution_options(populate_existing=True)
    )
