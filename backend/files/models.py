import uuid

from django.db import models

from accounts.models import User


class StoredFile(models.Model):
    """One object in file storage.

    The row is written before the object and deleted after it, so no object is ever untracked.
    For the same reason it outlives its user. Refer to it with on_delete=RESTRICT.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    name = models.CharField(max_length=255)
    content_type = models.CharField(max_length=100)
    created_at = models.DateTimeField(auto_now_add=True)

    @property
    def storage_path(self) -> str:
        return f"files/{self.id}"
