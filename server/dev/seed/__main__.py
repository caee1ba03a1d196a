"""Seeds the database of `DATABASE_URL` if it is empty, and prints the test logins."""

import asyncio

from dev.seed.database import seed_database
from dev.seed.records import load_accounts
from dev.settings import DevSettings


def main() -> None:
    was_seeded = asyncio.run(seed_database(DevSettings()))
    print("Added the sample data." if was_seeded else "The database has users; nothing was added.")
    print("Test logins (the sign-in code appears in the API log):")
    for account in load_accounts():
        print("  {phone}  {role:<6}  {name}: {description}".format_map(account))


if __name__ == "__main__":
    main()
