"""The Celery application, through which the API wakes the worker.

A job's state is a table row, and a message carries only the row's id. The worker publishes overdue
rows again, so a lost message delays a job but does not lose it, and a task can run more than once.
"""

import logging
from enum import StrEnum, auto
from functools import cache
from uuid import UUID

from celery import Celery

from stackhand.database import get_database_url
from stackhand.settings import get_settings

logger = logging.getLogger(__name__)


class JobType(StrEnum):
    SEND_RECEIPT_EMAIL = auto()
    RUN_IMPORT = auto()


@cache
def get_celery_app() -> Celery:
    database_broker_url = f"sqla+{get_database_url().render_as_string(hide_password=False)}"
    return Celery(
        "stackhand",
        broker=get_settings().broker_url or database_broker_url,
        broker_connection_max_retries=None,
        task_ignore_result=True,
    )


def enqueue_job(job_type: JobType, job_id: UUID) -> None:
    """Ask the worker to run the job in the committed row `job_id`."""
    try:
        get_celery_app().send_task(job_type.value, args=[job_id])
    except Exception:
        # The exception class depends on the broker. The row is stored, so the request succeeded.
        logger.exception("job %s %s was not published; the worker will retry it", job_type, job_id)
