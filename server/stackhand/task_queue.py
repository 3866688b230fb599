"""The Celery application, through which the API wakes the worker.

Jobs are table rows, and a task processes all rows that are due. The worker also runs each task on
a schedule, so a lost message delays a job but does not lose it.
"""

import logging
from enum import StrEnum, auto
from functools import cache

from celery import Celery

from stackhand.database import get_database_url, get_engine
from stackhand.settings import get_settings

logger = logging.getLogger(__name__)


class TaskName(StrEnum):
    SEND_DUE_EMAILS = auto()
    RUN_PENDING_IMPORTS = auto()
    PURGE_EXPIRED_ROWS = auto()
    PURGE_CONSUMED_MESSAGES = auto()


@cache
def get_celery_app() -> Celery:
    database_broker_url = f"sqla+{get_database_url().render_as_string(hide_password=False)}"
    app = Celery("stackhand", broker=get_settings().broker_url or database_broker_url)
    app.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={"pool_pre_ping": True},
        task_ignore_result=True,
        worker_cancel_long_running_tasks_on_connection_loss=True,
    )
    return app


def enqueue_task(task_name: TaskName) -> None:
    """Ask the worker to run the task now. Call this after the job's row is committed."""
    app = get_celery_app()
    try:
        # A long-lived producer of the database broker stays disconnected after an outage.
        with app.connection_for_write() as connection:
            connection.ensure_connection(max_retries=0)
            app.send_task(task_name.value, connection=connection, retry=False)
    except Exception:
        # The exception class depends on the broker. The job is stored, so the request succeeded.
        logger.exception("task %s was not published; it runs at its next interval", task_name)


def purge_consumed_messages() -> None:
    """Delete the messages that the database broker keeps after their delivery."""
    if get_settings().broker_url is None:
        with get_engine().begin() as connection:
            connection.exec_driver_sql("DELETE FROM kombu_message WHERE NOT visible")
