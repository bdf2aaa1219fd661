import click
import uvicorn
from pydantic import TypeAdapter
from sqlalchemy import select

from pannio.accounts.email_codes import build_sign_in_email, create_email_code
from pannio.accounts.models import Role, User
from pannio.accounts.schemas import PersonName, normalise_email
from pannio.api import UVICORN_OPTIONS
from pannio.core.database import Database
from pannio.core.i18n import Language
from pannio.core.logs import configure_logging
from pannio.core.migrations import upgrade_database
from pannio.production import build_providers, load_settings
from pannio.providers.mail import MailDeliveryError
from pannio.worker import create_worker


@click.group()
def main() -> None:
    """Operate a Pannio server. Settings come from environment variables."""


@main.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the current schema."""
    upgrade_database(load_settings().database_url)


@main.command("create-reviewer")
@click.argument("email", type=normalise_email)
@click.argument("name", type=TypeAdapter(PersonName).validate_python)
@click.option("--language", type=click.Choice([code.value for code in Language]), default="de")
def create_reviewer(email: str, name: str, language: str) -> None:
    """Create a reviewer's account and email them a sign-in link."""
    settings = load_settings()
    providers = build_providers(settings)
    now = providers.clock.get_current_time()
    reviewer = User(
        role=Role.REVIEWER, email=email, name=name, language=Language(language), created_at=now
    )
    with Database(settings.database_url, pool_size=1).create_session.begin() as session:
        if session.scalar(select(User.id).where(User.email == email)):
            raise click.ClickException(f"email={email} already has an account")
        session.add(reviewer)
        code = create_email_code(session, settings, email, now)
    click.echo(f"Created reviewer {email}")
    try:
        providers.mailer.send_email(build_sign_in_email(settings, email, code, reviewer.language))
    except MailDeliveryError as error:
        raise click.ClickException(f"the sign-in email was not sent: {error}") from error


@main.command("api")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--workers", default=1, show_default=True, help="Number of processes.")
def run_api(host: str, port: int, workers: int) -> None:
    """Serve the HTTP API and the WebSocket."""
    # Invalid settings must stop this process, or uvicorn would restart its children forever.
    load_settings()
    uvicorn.run(
        "pannio.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        **UVICORN_OPTIONS,
    )


@main.command("worker")
@click.option("--concurrency", default=4, show_default=True, help="Number of processes.")
def run_worker(concurrency: int) -> None:
    """Run the periodic tasks and their scheduler. Several workers can run at once."""
    configure_logging()
    settings = load_settings()
    worker = create_worker(settings, build_providers(settings))
    worker.worker_main(["--quiet", "worker", "--beat", f"--concurrency={concurrency}"])
