import factory

from accounts.tests.factories import UserFactory
from billing.services.usage import get_month_key
from interviews.models import InterviewSession, InterviewStatus


class CompletedInterviewFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = InterviewSession

    user = factory.SubFactory(UserFactory)
    role = "Data Analyst"
    seniority = "mid"
    style = "behavioural"
    language = "en"
    question_count = 3
    charged_month_key = factory.LazyFunction(get_month_key)
    status = InterviewStatus.COMPLETE
    confidence = 80
    relevance = 80
    clarity = 80
    delivery = 80
    overall = 80
