from importlib import import_module

import pytest


@pytest.fixture
def celery_app(settings):
    # The module reads its settings from the environment when it is imported.
    return import_module("fixfolio.worker").app


def test_beat_schedules_every_job(celery_app):
    runs_per_hour = {
        entry["task"]: len(entry["schedule"].minute)
        for entry in celery_app.conf.beat_schedule.values()
    }

    assert runs_per_hour == {
        "send_unread_emails": 60,
        "send_report_emails": 60,
        "erase_deleted_accounts": 1,
        "remove_expired_data": 1,
    }
