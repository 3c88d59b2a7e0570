import { randomUUID } from "node:crypto";

import { File, Paths } from "expo-file-system";

/** Writes the HTML in place of a PDF, so that a test can read what was printed. */
export const printToFileAsync = jest.fn(async ({ html }) => {
  const file = new File(Paths.cache, `${randomUUID()}.pdf`);
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
});
