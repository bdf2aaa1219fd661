from dataclasses import replace

from fastapi.testclient import TestClient
from sqlalchemy import select

from dev import logins
from dev.seed import drivers, jobs, workshops
from dev.seed.context import BackdatedClock, SeedContext
from pannio.accounts.models import User
from pannio.api import create_app
from pannio.core.database import Database
from pannio.core.runtime import Providers
from pannio.core.settings import Settings

REVIEWS_PER_WORKSHOP = 3


def has_users(database_url: str) -> bool:
    with Database(database_url, pool_size=1).create_session() as session:
        return session.scalar(select(User.id).limit(1)) is not None


def seed_database(settings: Settings, providers: Providers) -> None:
    clock = BackdatedClock()
    app = create_app(settings, replace(providers, clock=clock))
    with TestClient(app) as client:
        seed_berlin(SeedContext(app.state.runtime, client, clock))


def seed_berlin(context: SeedContext) -> None:
    # The reviewer comes first, so that the decision log names them.
    context.create_account("reviewer", email=logins.REVIEWER.email)
    login_workshop = workshops.seed_login_workshop(context)
    *rated_workshops, unrated_workshop = workshops.seed_simulated_workshops(context)
    workshops.seed_unapproved_workshops(context)
    workshops.submit_insurance_renewal(context, unrated_workshop)
    login_driver = drivers.seed_login_driver(context)
    other_drivers = drivers.seed_other_drivers(context)

    job_workshops = [login_workshop, *rated_workshops, login_workshop] * REVIEWS_PER_WORKSHOP
    jobs.seed_reviewed_jobs(context, [login_driver, *other_drivers], job_workshops)
    for account in (login_driver, login_workshop):
        account.api.post("/notifications/mark-read")
    jobs.seed_open_dispute(context, other_drivers[0], login_workshop)
    jobs.seed_appointments(context, other_drivers[1:], login_workshop)
