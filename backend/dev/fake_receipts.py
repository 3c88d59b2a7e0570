import json

from djangorestframework_camel_case.util import underscoreize
from pydantic import TypeAdapter

from billing.receipts import VerifiedReceipt
from core.errors import ApiError, ErrorCode

RECEIPT_ADAPTER = TypeAdapter(VerifiedReceipt)


def verify_fake_receipt(receipt: str) -> VerifiedReceipt:
    """Accept FakeBilling's receipt: the fields of VerifiedReceipt as camelCase JSON."""
    try:
        return RECEIPT_ADAPTER.validate_python(underscoreize(json.loads(receipt)))
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_RECEIPT, "receipt is not a FakeBilling receipt") from error
