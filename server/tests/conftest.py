from functools import partial

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import create_engine

from dev.database import create_temporary_database, delete_all_rows
from dev.environment import build_dev_settings
from dev.fakes.mail import FakeMailer
from dev.fakes.payments import FakePaymentService
from dev.fakes.push import FakePushSender
from pannio.accounts.passwords import password_context
from pannio.api import create_unconfigured_app
from pannio.core.database import Database, parse_database_url
from pannio.core.runtime import Providers, Runtime
from pannio.periodic_tasks import run_all_tasks
from pannio.providers.storage import DiskStorage
from tests.support.client import create_account_client
from tests.support.clock import ManualClock
from tests.support.database import disable_synchronous_commit
from tests.support.jobs import create_job, create_offer
from tests.support.ledger import get_reconciled_balances
from tests.support.operations.requests import SampleRequest
from tests.support.operations.scenario import Scenario


@pytest.fixture(scope="session", autouse=True)
def fast_password_hashing():
    password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        disable_synchronous_commit(url)
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    """Connections outside the application's pool, for the fakes and for clean-up."""
    engine = create_engine(parse_database_url(database_url))
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def pooled_database(database_url):
    database = Database(database_url, build_dev_settings(database_url).database_pool_size)
    yield database
    database.engine.dispose()


@pytest.fixture
def database(settings, engine, pooled_database):
    """An empty database.

    Each test needs its own semaphore, which binds to an event loop. Sharing the engine keeps its
    connections and compiled statements.
    """
    delete_all_rows(engine)
    database = Database(settings.database_url, settings.database_pool_size)
    database.engine = pooled_database.engine
    database.create_session = pooled_database.create_session
    return database


@pytest.fixture
def settings(database_url, tmp_path):
    return build_dev_settings(database_url).model_copy(
        update={"media_directory": tmp_path / "media"}
    )


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def mailer(engine):
    return FakeMailer(engine)


@pytest.fixture
def storage(settings):
    return DiskStorage(settings.media_directory)


@pytest.fixture
def payment_service(engine):
    return FakePaymentService(engine)


@pytest.fixture
def push_sender(engine):
    return FakePushSender(engine)


@pytest.fixture
def runtime(database, settings, clock, mailer, storage, payment_service, push_sender):
    """A test module replaces a provider by overriding the fixture of that name."""
    providers = Providers(clock, mailer, storage, payment_service, push_sender)
    return Runtime(settings, providers, database)


@pytest.fixture(scope="session")
def app():
    return create_unconfigured_app()


@pytest.fixture
def anonymous_client(app, runtime):
    app.state.runtime = runtime
    with TestClient(app) as client:
        yield client


@pytest.fixture
def run_periodic_tasks(runtime):
    return partial(run_all_tasks, runtime)


@pytest.fixture
def run_worker_after(clock, run_periodic_tasks):
    def advance_and_run_tasks(**duration):
        clock.advance_time(**duration)
        run_periodic_tasks()

    return advance_and_run_tasks


@pytest.fixture
def reconcile_ledgers(runtime, run_periodic_tasks):
    """Return a function that runs the worker and returns the balances that both ledgers show."""

    def deliver_and_reconcile():
        run_periodic_tasks()
        return get_reconciled_balances(runtime)

    return deliver_and_reconcile


@pytest.fixture
def create_client(anonymous_client, runtime):
    """Return a factory of signed-in clients. Its keywords are the fields of `AccountOptions`."""
    return partial(create_account_client, anonymous_client, runtime)


@pytest.fixture
def create_driver(create_client):
    return partial(create_client, role="driver")


@pytest.fixture
def create_workshop(create_client):
    return partial(create_client, role="workshop_member")


@pytest.fixture
def driver_client(create_driver):
    return create_driver()


@pytest.fixture
def workshop_client(create_workshop):
    return create_workshop()


@pytest.fixture
def create_employee(create_workshop, workshop_client):
    return partial(create_workshop, workshop_id=workshop_client.workshop_id, name="Piotr Nowak")


@pytest.fixture
def employee_client(create_employee):
    return create_employee()


@pytest.fixture
def reviewer_client(create_client):
    return create_client(role="reviewer")


@pytest.fixture
def job_id(driver_client, workshop_client):
    """An emergency request that `workshop_client` has received."""
    return create_job(driver_client)


@pytest.fixture
def open_offer(workshop_client, job_id):
    return create_offer(workshop_client, job_id)


@pytest.fixture(scope="module")
def prepare_request(app, engine, database_url, tmp_path_factory):
    """Return a factory that takes an operation id and returns its `SampleRequest`.

    A module's tests share one scenario, so none of them may use `runtime`, which deletes all rows.
    """
    delete_all_rows(engine)
    settings = build_dev_settings(database_url)
    mailer = FakeMailer(engine)
    storage = DiskStorage(tmp_path_factory.mktemp("media"))
    providers = Providers(ManualClock(), mailer, storage, FakePaymentService(engine), None)
    # The sockets' background tasks get their own pool, so they never join a request's transaction.
    background_database, database = Database(database_url, 1), Database(database_url, 1)
    app.state.runtime = Runtime(settings, providers, background_database)
    with TestClient(app) as client:
        app.state.runtime = Runtime(settings, providers, database)
        scenario = Scenario(partial(create_account_client, client, app.state.runtime), mailer)
        yield partial(SampleRequest, client, database, scenario)
    background_database.engine.dispose()
    database.engine.dispose()
