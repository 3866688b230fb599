CREATE_COMMAND = "create-institution oak --name 'Oak Library' --time-zone Europe/Paris"


def list_public_names(client):
    return [institution["name"] for institution in client.get("/institutions").json()]


def test_created_institution_is_not_listed_in_the_app(run_command, client):
    result = run_command(CREATE_COMMAND)

    assert (result.exit_code, list_public_names(client)) == (0, [])


def test_activated_institution_is_listed_in_the_app(run_command, client):
    run_command(CREATE_COMMAND)

    run_command("activate-institution oak")

    assert list_public_names(client) == ["Oak Library"]


def test_deactivation_ends_staff_sessions(run_command, institution, staff_client):
    run_command(f"deactivate-institution {institution.id}")

    assert staff_client.get("/branches").status_code == 401


def test_list_shows_library_system_address(run_command):
    run_command(f"{CREATE_COMMAND} --system koha --system-base-url https://koha.example.org")

    result = run_command("list-institutions")

    row = " ".join(result.stdout.splitlines()[1].split())
    assert row == "oak Oak Library no koha Europe/Paris 28 - https://koha.example.org"


def test_list_escapes_control_characters(run_command, session, institution):
    institution.name = "Oak\nLibrary\x07"
    session.commit()

    result = run_command("list-institutions")

    assert r"'Oak\nLibrary\x07'" in result.stdout


def test_loan_period_is_stored(run_command, session, institution):
    run_command(f"set-loan-period {institution.id} 14")

    session.refresh(institution)
    assert institution.loan_period_days == 14
