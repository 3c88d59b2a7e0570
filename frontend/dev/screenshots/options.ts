import path from "node:path";
import { parseArgs } from "node:util";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../../screenshots");
const EXPORT_DIRECTORY = path.join(__dirname, "../dist");

export const USAGE = `Usage: npm run screenshots -- [SCENE_PREFIX...] [OPTIONS]
  --language en,ar         Interface languages (default: en)
  --width 390,320          Screen widths in points (default: 390)
  --full-height            Grow the screen until its scrolling content fits
  --output-directory PATH  Destination of the PNG files
  --export-directory PATH  Location of the web export
  --skip-export            Reuse the web export of an earlier run`;

/** npm changes the working directory, and records the caller's in INIT_CWD. */
function resolvePath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? ".", filePath);
}

export function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: "string", multiple: true, default: ["en"] },
      width: { type: "string", multiple: true, default: ["390"] },
      "full-height": { type: "boolean", default: false },
      "output-directory": { type: "string", default: OUTPUT_DIRECTORY },
      "export-directory": { type: "string", default: EXPORT_DIRECTORY },
      "skip-export": { type: "boolean", default: false },
      help: { type: "boolean", default: false },
    },
  });
  return {
    scenePrefixes: positionals,
    languages: values.language.flatMap((list) => list.split(",")),
    widths: values.width.flatMap((list) => list.split(",")).map(Number),
    isFullHeight: values["full-height"],
    outputDirectory: resolvePath(values["output-directory"]),
    // `expo export` empties its output directory, so it gets a subdirectory of the given one.
    exportDirectory: path.join(resolvePath(values["export-directory"]), "hirelight-web"),
    shouldExport: !values["skip-export"],
    shouldPrintUsage: values.help,
  };
}

export type Options = ReturnType<typeof parseOptions>;
