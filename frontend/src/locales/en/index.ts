import account from "./account.json";
import auth from "./auth.json";
import billing from "./billing.json";
import common from "./common.json";
import cvs from "./cvs.json";
import editor from "./editor.json";
import errors from "./errors.json";
import exportStrings from "./export.json";
import fixes from "./fixes.json";
import interviews from "./interviews.json";
import jobs from "./jobs.json";
import letters from "./letters.json";
import match from "./match.json";
import report from "./report.json";
import tailoring from "./tailoring.json";
import tracker from "./tracker.json";
import ui from "./ui.json";

export const en = {
  account,
  auth,
  billing,
  common,
  cvs,
  editor,
  errors,
  export: exportStrings,
  fixes,
  interviews,
  jobs,
  letters,
  match,
  report,
  tailoring,
  tracker,
  ui,
};
