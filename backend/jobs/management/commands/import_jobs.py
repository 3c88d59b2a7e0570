from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from jobs.importing.importer import import_rows, vacuum_postings
from jobs.importing.readers import FeedError, read_rows


class Command(BaseCommand):
    help = "Import job postings from JSON, JSON Lines or CSV. Exits with 1 if a row is rejected."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)

    def handle(self, *, file: Path, **options: Any) -> None:
        imported_count = rejected_count = 0
        try:
            for batch in import_rows(read_rows(file)):
                for row in batch.rejected_rows:
                    self.stderr.write(f"Rejected {row.position}: {row.cause}")
                imported_count += batch.imported_count
                rejected_count += len(batch.rejected_rows)
                self.stdout.write(f"{imported_count} imported, {rejected_count} rejected")
        except FeedError as error:
            raise CommandError(f"{error} (imported_count={imported_count})") from error
        vacuum_postings()
        if rejected_count:
            raise CommandError(f"rejected_count={rejected_count} (imported_count={imported_count})")
        if imported_count == 0:
            raise CommandError(f"file={file} has no rows")
