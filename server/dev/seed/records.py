"""Reads the data files."""

import csv
import json
import tomllib
from pathlib import Path
from typing import Any

from dev.settings import SERVER_DIRECTORY

DATA_DIRECTORY = Path(__file__).parent / "data"
ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev" / "accounts.json"
SAMPLE_MEDIA_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "media"

Record = dict[str, Any]


def load_accounts() -> list[Record]:
    return json.loads(ACCOUNTS_PATH.read_text(encoding="utf-8"))


def load_toml(file_name: str) -> Record:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


def load_jobs() -> list[Record]:
    with (DATA_DIRECTORY / "completed_jobs.csv").open(encoding="utf-8", newline="") as file:
        completed_jobs = [parse_completed_job(row) for row in csv.DictReader(file)]
    return completed_jobs + load_toml("jobs.toml")["jobs"]


def parse_completed_job(row: dict[str, str]) -> Record:
    """Convert `row` to the format of jobs.toml. A row without `stars` has no review."""
    quote = {"pro": row["pro"], "price": int(row["price"]), "days": int(row["days"])}
    job = {
        "client": row["client"],
        "age": {"days": int(row["age_days"])},
        "status": "completed",
        "trade": row["trade"],
        "title": row["title"],
        "quotes": [{**quote, "status": "hired"}],
    }
    if row["stars"]:
        job["review"] = {"stars": int(row["stars"]), "comment": row["comment"]}
    return job
