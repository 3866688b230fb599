"""Create the demo libraries that the database lacks: `python -m dev.seed`."""

from dev.seed.create_library import create_library
from dev.seed.demo_libraries import load_demo_libraries
from stackhand.database import open_session
from stackhand.services.institutions import list_institutions


def seed_demo_libraries() -> None:
    with open_session() as session:
        existing_ids = {institution.id for institution in list_institutions(session)}
    for library in load_demo_libraries():
        if library.id not in existing_ids:
            create_library(library)
            print(f"Seeded {library.name} with {len(library.items):,} items.")


if __name__ == "__main__":
    seed_demo_libraries()
