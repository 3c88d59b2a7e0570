from collections.abc import AsyncIterator
from typing import IO

from asgiref.sync import sync_to_async
from django.http import FileResponse

from core.connections import release_database_connection

CHUNK_BYTES = 256 * 1024


def build_download_response(file: IO[bytes], *, file_name: str) -> FileResponse:
    """Return a response that sends file in chunks, and then closes it."""
    release_database_connection()
    response = FileResponse(file, as_attachment=True, filename=file_name)
    # Under ASGI, Django reads a synchronous iterator into memory before it sends the first byte.
    response.streaming_content = iterate_chunks(file)
    return response


async def iterate_chunks(file: IO[bytes]) -> AsyncIterator[bytes]:
    while chunk := await sync_to_async(file.read)(CHUNK_BYTES):
        yield chunk
