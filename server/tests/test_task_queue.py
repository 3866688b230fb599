from unittest.mock import Mock

from sqlalchemy import table, text

from stackhand.task_queue import TaskName, enqueue_task, get_celery_app, purge_consumed_messages
from tests.support.api_requests import request_email
from tests.support.postgres import count_rows


def test_email_is_queued_when_the_broker_fails(staff_client, receipt_path, monkeypatch):
    monkeypatch.setattr(get_celery_app(), "send_task", Mock(side_effect=ConnectionError))

    assert request_email(staff_client, receipt_path)["deliveryState"] == "queued"


def test_purge_keeps_only_unconsumed_messages(session):
    enqueue_task(TaskName.SEND_DUE_EMAILS)
    session.exec(text("UPDATE kombu_message SET visible = false"))
    session.commit()
    enqueue_task(TaskName.SEND_DUE_EMAILS)

    purge_consumed_messages()

    assert count_rows(table("kombu_message")) == 1
