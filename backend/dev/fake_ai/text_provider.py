"""A text provider that derives replies from the prompt data, with no model or credentials."""

from importlib import import_module

from ai.client import ProviderConfig
from ai.deadline import Deadline
from ai.prompt import Prompt
from ai.reply import ReplyT


class FakeTextProvider:
    """Delegates to REPLY_BUILDERS in dev.fake_ai.APP, where APP defines the reply type."""

    def __init__(self, config: ProviderConfig) -> None:
        pass

    def generate_reply(
        self, prompt: Prompt, reply_type: type[ReplyT], *, deadline: Deadline
    ) -> ReplyT:
        app_name = reply_type.__module__.partition(".")[0]
        build_reply = import_module(f"dev.fake_ai.{app_name}").REPLY_BUILDERS[reply_type]
        return reply_type.model_validate(build_reply(prompt))
