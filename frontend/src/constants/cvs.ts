/** These limits mirror the server's, so that a form can show its error before sending a request. */
export const MAX_UPLOAD_BYTES = 5 * 1024 ** 2;
export const MAX_CV_TITLE_LENGTH = 80;
export const MIN_JOB_TEXT_LENGTH = 80;
export const MAX_JOB_TEXT_LENGTH = 20_000;
export const MAX_JOB_FIELD_LENGTH = 200;

export const CV_MIME_TYPES = [
  "application/pdf",
  "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
];
