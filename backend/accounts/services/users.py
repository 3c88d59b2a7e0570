from typing import Any

from accounts.models import User


def update_user(*, user: User, changes: dict[str, Any]) -> User:
    User.objects.filter(id=user.id).update(**changes)
    user.refresh_from_db()
    return user
