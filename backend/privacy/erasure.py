from uuid import UUID

from celery import signature
from django.db import transaction

from accounts.models import LoginLink, LoginSession, User
from core.events import close_user_sockets
from files.models import StoredFile
from files.services import release_files


@transaction.atomic
def request_erasure(*, user: User) -> None:
    """Revoke all access at once, and queue the erasure of the account's rows and files."""
    LoginLink.objects.filter(email=user.email).delete()
    LoginSession.objects.filter(user=user).delete()
    # Releasing the address lets its owner create a new account before the erasure has run.
    User.objects.filter(id=user.id).update(is_active=False, email=f"{user.id}@deleted.invalid")
    close_user_sockets(user_id=user.id)
    transaction.on_commit(
        lambda: signature("privacy.tasks.erase_account").delay(str(user.id)), robust=True
    )


@transaction.atomic
def erase_user(user_id: UUID) -> None:
    """Delete every row of a user. files.tasks retries any file that storage fails to delete."""
    release_files(StoredFile.objects.filter(user_id=user_id).values_list("id", flat=True))
    User.objects.filter(id=user_id, is_active=False).delete()
