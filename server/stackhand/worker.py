"""The background worker: Celery with a thread pool and an embedded scheduler."""

import logging
from collections.abc import Callable
from datetime import timedelta
from threading import Lock, Thread

from celery import signals
from celery.beat import Scheduler, Service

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
    for task_name, function, interval in SCHEDULED_TASKS:
        task = app.task(name=task_name.value)(function)
        app.add_periodic_task(interval.total_seconds(), task.s(), name=task_name.value)
    signals.setup_logging.connect(_set_up_logging)
    signals.task_failure.connect(_log_task_failure)
    signals.worker_ready.connect(_start_scheduler)
    app.worker_main(["--quiet", "worker", "--pool=threads", f"--concurrency={THREAD_COUNT}"])


def _set_up_logging(**_signal_arguments: object) -> None:
    configure_logging()


def _log_task_failure(task_id: str, exception: Exception, **_signal_arguments: object) -> None:
    logger.error("task %s failed", task_id, exc_info=exception)


def _start_scheduler(**_signal_arguments: object) -> None:
    """Run each task now, for the jobs that became due during a restart, and then periodically."""
    for task_name, _, _ in SCHEDULED_TASKS:
        enqueue_task(task_name)
    service = Service(get_celery_app(), scheduler_cls=Scheduler)
    Thread(target=service.start, name="scheduler", daemon=True).start()
    logger.info("worker is ready")
