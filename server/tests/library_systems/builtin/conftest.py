import pytest

from stackhand.library_systems.builtin.system import BuiltinLibrarySystem
from tests.factories import create_branch, create_item, create_patron


@pytest.fixture
def system(session, institution):
    return BuiltinLibrarySystem(session, institution)


@pytest.fixture
def branch(session, institution):
    return create_branch(session, institution, "Main", ["Stacks", "Display", "Reserves"])


@pytest.fixture
def other_branch(session, institution):
    return create_branch(session, institution, "Science", ["Stacks", "Maps"])


@pytest.fixture
def item(session, branch):
    return create_item(session, branch, title="Middlemarch")


@pytest.fixture
def patron(session, institution):
    return create_patron(session, institution)


@pytest.fixture
def other_patron(session, institution):
    return create_patron(session, institution, name="Luis Ferrer")
