import factory

from accounts.tests.factories import UserFactory
from cover_letters.models import CoverLetter, LetterLength, LetterTone
from cvs.tests.factories import CvFactory, JobDescriptionFactory


class CoverLetterFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CoverLetter

    user = factory.SubFactory(UserFactory)
    cv = factory.SubFactory(CvFactory, user=factory.SelfAttribute("..user"))
    job_description = factory.SubFactory(
        JobDescriptionFactory, user=factory.SelfAttribute("..user")
    )
    tone = LetterTone.FORMAL
    length = LetterLength.SHORT
    language = "en"
    sender_name = "Maya Lindqvist"
    body = "First draft"
