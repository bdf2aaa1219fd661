"""Usage: `python -m dev [--database-name NAME] prepare | api | worker | simulate`."""

import logging
import shutil

import click
import structlog
import uvicorn

from dev.api import create_dev_app
from dev.database import (
    delete_all_rows,
    drop_database,
    get_dev_database_url,
    prepare_database,
    replace_database_name,
)
from dev.environment import DEFAULT_API_PORT, build_dev_settings, build_fake_providers
from dev.seed.berlin import has_users, seed_database
from dev.simulation import run_simulation
from pannio.api import UVICORN_OPTIONS
from pannio.core.database import Database
from pannio.core.settings import Settings
from pannio.worker import create_worker


@click.group()
@click.option("--database-name", help="Use this database on the server of DATABASE_URL.")
@click.pass_context
def main(context: click.Context, database_name: str | None) -> None:
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    database_url = get_dev_database_url()
    context.obj = (
        replace_database_name(database_url, database_name) if database_name else database_url
    )


@main.command("prepare")
@click.option("--empty", is_flag=True, help="Drop the database first and add no sample data.")
@click.pass_obj
def prepare_environment(database_url: str, empty: bool) -> None:
    settings = build_dev_settings(database_url)
    if empty:
        drop_database(database_url)
        shutil.rmtree(settings.media_directory, ignore_errors=True)
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    prepare_database(database_url)
    declare_task_queue(settings)
    if empty or has_users(database_url):
        return
    click.echo("Creating the sample data. This happens once and takes about half a minute.")
    try:
        seed_database(settings, build_fake_providers(settings))
    except BaseException:
        # The next start would take partial data for a finished seed.
        delete_all_rows(Database(database_url, pool_size=1).engine)
        raise


def declare_task_queue(settings: Settings) -> None:
    """Create the broker's tables and queue, which the worker and its scheduler would race for."""
    worker = create_worker(settings, build_fake_providers(settings))
    with worker.connection_for_write() as connection:
        connection.default_channel.queue_declare(worker.conf.task_default_queue)


@main.command("api")
@click.option("--host", default="127.0.0.1")
@click.option("--port", default=DEFAULT_API_PORT)
@click.pass_obj
def run_api(database_url: str, host: str, port: int) -> None:
    app = create_dev_app(build_dev_settings(database_url, port))
    click.echo(f"Pannio API: http://localhost:{port}")
    uvicorn.run(app, host=host, port=port, **UVICORN_OPTIONS)


@main.command("worker")
@click.pass_obj
def run_worker(database_url: str) -> None:
    settings = build_dev_settings(database_url)
    schedule_path = settings.media_directory.parent / "beat-schedule"
    create_worker(settings, build_fake_providers(settings)).worker_main(
        ["--quiet", "worker", "--beat", f"--schedule={schedule_path}", "--pool=solo"]
    )


@main.command("simulate")
@click.option("--port", default=DEFAULT_API_PORT)
@click.pass_obj
def simulate_workshops(database_url: str, port: int) -> None:
    run_simulation(build_dev_settings(database_url, port))


main()
