import pytest

from stackhand.errors import BranchNotFoundError
from tests.factories import create_branch


def test_branches_are_sorted_by_name_ignoring_accents(session, institution, system):
    for name in ["Zoology", "Économie", "annex"]:
        create_branch(session, institution, name)

    assert [branch.name for branch in system.list_branches()] == ["annex", "Économie", "Zoology"]


def test_each_branch_lists_its_own_locations_by_name(system, branch, other_branch):
    locations = [branch.shelving_locations for branch in system.list_branches()]

    assert locations == [["Display", "Reserves", "Stacks"], ["Maps", "Stacks"]]


@pytest.mark.parametrize("branch_id", ["999999999", "9" * 30, "main", "-1", "²"])
def test_unknown_branch_id_is_not_found(system, item, branch_id):
    with pytest.raises(BranchNotFoundError):
        system.check_in_item(item.barcode, branch_id)
