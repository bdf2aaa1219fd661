import importlib
import os
import pkgutil

from alembic import context
from sqlalchemy import NullPool, create_engine

import pannio
from pannio.core.database import parse_database_url
from pannio.core.models import Base

for module in pkgutil.walk_packages(pannio.__path__, "pannio."):
    if module.name.endswith("models"):
        importlib.import_module(module.name)

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
