from typing import Annotated

from fastapi import Query

from pannio.core.schemas import SingleLineText

SearchText = Annotated[SingleLineText, Query(max_length=100)]
