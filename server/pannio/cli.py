import click

from pannio.core.migrations import upgrade_database
from pannio.core.settings import Settings


@click.group()
def main() -> None:
    """Operate a Pannio server. Settings come from environment variables."""


@main.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the current schema."""
    upgrade_database(Settings().database_url)
