def test_created_group_is_listed(run_command, institution):
    run_command(f"create-circulation-group {institution.id} 'Interlibrary Loan'")

    assert "Interlibrary Loan" in run_command(f"list-circulation-groups {institution.id}").stdout


def test_deleted_group_is_not_offered_to_staff(run_command, institution, staff_client):
    for name in ("Annex", "Reserves"):
        run_command(f"create-circulation-group {institution.id} {name}")

    run_command(f"delete-circulation-group {institution.id} Annex")

    groups = staff_client.get("/circulation-groups").json()
    assert [group["name"] for group in groups] == ["Reserves"]
