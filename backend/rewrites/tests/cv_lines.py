from cvs.models import CvDocument
from cvs.services.documents import save_sections
from rewrites.lines import get_text_by_line_id, replace_lines


def read_lines(cv_id):
    return get_text_by_line_id(CvDocument.objects.get(id=cv_id).get_content())


def edit_line(cv_id, line_id, text):
    cv = CvDocument.objects.get(id=cv_id)
    save_sections(cv=cv, sections=replace_lines(cv.get_content(), {line_id: text}).sections)
