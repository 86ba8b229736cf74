"""Periodic jobs: `celery --app fixfolio.worker worker --beat`.

Each job finds its own work in PostgreSQL and is idempotent, so a lost or repeated task is harmless.
"""

import logging
from collections.abc import Awaitable, Callable

from celery import Celery
from celery.schedules import crontab
from celery.signals import after_setup_logger
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.core.database import run_with_database
from fixfolio.core.logs import set_redacting_formatter
from fixfolio.core.settings import Settings
from fixfolio.erasure.tasks import erase_deleted_accounts, remove_expired_data
from fixfolio.messaging.tasks import send_report_emails, send_unread_emails

Job = Callable[[AsyncSession, Settings], Awaitable[None]]

settings = Settings()

app = Celery("fixfolio", broker=settings.redis_url)
app.conf.update(
    broker_connection_max_retries=None,
    broker_connection_retry_on_startup=True,
    task_ignore_result=True,
)


@after_setup_logger.connect
def configure_worker_logging(logger: logging.Logger, **_arguments: object) -> None:
    set_redacting_formatter(logger.handlers)


def schedule_job(job: Job, schedule: crontab) -> None:
    @app.task(name=job.__name__)
    def run_job() -> None:
        run_with_database(lambda db: job(db, settings))

    app.conf.beat_schedule[job.__name__] = {"task": job.__name__, "schedule": schedule}


schedule_job(send_unread_emails, crontab(minute="*"))
schedule_job(send_report_emails, crontab(minute="*"))
schedule_job(erase_deleted_accounts, crontab(minute="0"))
schedule_job(remove_expired_data, crontab(minute="30"))
