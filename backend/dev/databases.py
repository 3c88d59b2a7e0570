"""Checks the local services, and creates and drops development databases."""

import sys
from urllib.parse import urlsplit

import psycopg
from psycopg import sql
from psycopg.rows import TupleRow
from redis import Redis, RedisError


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


def replace_database_name(database_url: str, name: str) -> str:
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc}/{name}?{parts.query}".removesuffix("?")


def connect_to_server(database_url: str) -> psycopg.Connection[TupleRow]:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def require_services(environment: dict[str, str]) -> None:
    """Exit with one line that names the variable of an unreachable service."""
    try:
        connect_to_server(environment["DATABASE_URL"]).close()
    except psycopg.Error as error:
        sys.exit(
            f"Cannot reach PostgreSQL; start it or set DATABASE_URL ({str(error).splitlines()[0]})"
        )
    try:
        Redis.from_url(environment["REDIS_URL"]).ping()
    except (RedisError, ValueError) as error:
        sys.exit(f"Cannot reach Redis; start it or set REDIS_URL ({error})")


def create_database(database_url: str) -> None:
    """Create the database if it is absent."""
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [name]
        ).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
