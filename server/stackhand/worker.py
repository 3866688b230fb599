"""The background worker: Celery with a thread pool, and the schedule of its tasks."""

import logging
import time
from collections.abc import Callable
from datetime import timedelta
from threading import Lock, Thread

from celery import signals

from stackhand.logs import configure_logging
from stackhand.services.imports import run_pending_imports
from stackhand.services.receipt_delivery import send_due_emails
from stackhand.services.retention import purge_expired_rows
from stackhand.task_queue import TaskName, enqueue_task, get_celery_app, purge_consumed_messages

THREAD_COUNT = 4

logger = logging.getLogger(__name__)
_import_lock = Lock()


def _run_imports_in_one_thread() -> None:
    """An import can take minutes, so the other threads stay free for emails."""
    if _import_lock.acquire(blocking=False):
        try:
            run_pending_imports()
        finally:
            _import_lock.release()


SCHEDULED_TASKS: list[tuple[TaskName, Callable[[], None], timedelta]] = [
    (TaskName.SEND_DUE_EMAILS, send_due_emails, timedelta(seconds=10)),
    (TaskName.RUN_PENDING_IMPORTS, _run_imports_in_one_thread, timedelta(seconds=15)),
    (TaskName.PURGE_EXPIRED_ROWS, purge_expired_rows, timedelta(minutes=15)),
    (TaskName.PURGE_CONSUMED_MESSAGES, purge_consumed_messages, timedelta(minutes=15)),
]


def run_worker() -> None:
    """Run the tasks until SIGINT or SIGTERM. Several workers can share one database."""
    app = get_celery_app()
    for task_name, function, _ in SCHEDULED_TASKS:
        app.task(name=task_name.value)(function)
    signals.setup_logging.connect(_set_up_logging)
    signals.task_failure.connect(_log_task_failure)
    signals.worker_ready.connect(_start_schedules)
    app.worker_main(["--quiet", "worker", "--pool=threads", f"--concurrency={THREAD_COUNT}"])


def _set_up_logging(**_signal_arguments: object) -> None:
    configure_logging()


def _log_task_failure(task_id: str, exception: Exception, **_signal_arguments: object) -> None:
    logger.error("task %s failed", task_id, exc_info=exception)


def _start_schedules(**_signal_arguments: object) -> None:
    """Celery beat is not used: with the database broker, it stops publishing after an outage."""
    for task_name, _, interval in SCHEDULED_TASKS:
        Thread(target=_enqueue_periodically, args=(task_name, interval), daemon=True).start()
    logger.info("worker is ready")


def _enqueue_periodically(task_name: TaskName, interval: timedelta) -> None:
    while True:
        enqueue_task(task_name)
        time.sleep(interval.total_seconds())
