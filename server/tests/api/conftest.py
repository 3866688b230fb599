import pytest

from stackhand.library_systems.builtin.system import BuiltinLibrarySystem
from tests.factories import create_item, create_patron
from tests.support.operations import create_example_requests


@pytest.fixture
def item(session, branch):
    return create_item(session, branch, title="Silent spring")


@pytest.fixture
def patron(session, institution):
    return create_patron(session, institution)


@pytest.fixture
def example_requests(session, institution, branch, staff_client, smtp_server):
    return create_example_requests(session, institution, branch, staff_client)


@pytest.fixture
def remote_system(monkeypatch):
    """Make the services treat the built-in library system as a remote one."""
    monkeypatch.setattr(BuiltinLibrarySystem, "is_remote", True)
