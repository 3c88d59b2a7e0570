from hypothesis import strategies as st

from ats.document import Cv, LineKind, ParserRisk, SectionKind
from ats.language import SUPPORTED_LANGUAGES
from ats.tests.scoring import factories

FAULTY_BULLETS = (
    "Responsible for the weekly release",
    "Helped with the managment of suppliers",
    "Various tasks for the sales team",
    "Improved page speed by [?]%",
    "Recieved an award for the best intenral tool",
    "Built a dashboard",
    "Built a search page",
    "Built a mobile app",
    "Wrote " + "very " * 50 + "long reports",
)

faulty_cvs = st.builds(
    factories.create_cv,
    contact=st.sampled_from([factories.CONTACT, "maya@example.com", "Leeds"]),
    entry=st.sampled_from(
        [
            factories.ENTRY,
            "Engineer | 2023 – 2021",
            "Engineer | 2031",
            "Engineer | 03/2021 – June 2023",
            "Engineer",
        ]
    ),
    bullets=st.lists(st.sampled_from(factories.BULLETS + FAULTY_BULLETS), max_size=16),
    skills=st.sampled_from([factories.SKILLS, "Python", "Cooking"]),
    experience_heading=st.sampled_from([None, "My journey"]),
    parser_risks=st.lists(st.sampled_from(ParserRisk), unique=True).map(tuple),
)

arbitrary_sections = st.builds(
    factories.create_section,
    st.sampled_from(SectionKind),
    st.lists(st.tuples(st.sampled_from(LineKind), st.text()), max_size=5),
    heading=st.text(max_size=20),
)
arbitrary_cvs = st.builds(
    Cv,
    st.sampled_from([*SUPPORTED_LANGUAGES, "it"]),
    st.lists(arbitrary_sections, max_size=5, unique_by=lambda section: section.id).map(tuple),
)
