import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";

import { EditorRow } from "@/components/editor/document/EditorRow";

import { createUserWithCv } from "../cvs/support";
import { fetchUsage, fillField, pressControl, renderApp } from "../support";
import {
  editJobTitle,
  getLine,
  getSection,
  JOB_TITLE,
  listTexts,
  MISSPELT_BULLET,
  openEditor,
  waitForSavedCv,
  WEAK_BULLET,
} from "./support";

let user;
let cv;

beforeEach(async () => {
  ({ user, cv } = await createUserWithCv());
});

const openLine = (text: string) => openEditor(user, cv, getLine(cv, text));
const openSection = (heading: string) => openEditor(user, cv, getSection(cv, heading));

describe("lines", () => {
  it("saves a manual edit without counting an optimization", async () => {
    await openEditor(user, cv);
    await pressControl(WEAK_BULLET);
    await pressControl("Edit it myself");

    await fillField("Line text", "Built 6 support tools");

    expect(listTexts(await waitForSavedCv(user, cv))).toContain("Built 6 support tools");
    expect((await fetchUsage(user, "optimizations")).used).toBe(0);
  });

  it("adds each line of a pasted text", async () => {
    await openEditor(user, cv);
    await pressControl("Add a line to Languages");

    await fillField("Line text", "German\r\n\r\n• French");

    expect(getSection(await waitForSavedCv(user, cv), "Languages").items.slice(1)).toMatchObject([
      { kind: "text", text: "German" },
      { kind: "bullet", text: "French" },
    ]);
  });

  it("removes an added line that stays blank", async () => {
    await openLine(JOB_TITLE);
    await pressControl("Add a line below");

    await pressControl("Done");

    expect((await waitForSavedCv(user, cv)).sections).toEqual(cv.sections);
  });

  it.each([
    ["keeps", 0, ""],
    ["removes", 1000, "Maya Lindqvist"],
  ])("%s a line on a Backspace %i ms after it was emptied", async (_, delayMs, expectedText) => {
    await openLine(JOB_TITLE);
    const input = await screen.findByLabelText("Line text");
    const startTime = Date.now();
    const dateSpy = jest.spyOn(Date, "now").mockReturnValue(startTime);
    await fireEventAsync.changeText(input, "");
    dateSpy.mockReturnValue(startTime + delayMs);

    await fireEventAsync(input, "keyPress", { nativeEvent: { key: "Backspace" } });

    dateSpy.mockRestore();
    expect(screen.getByLabelText("Line text")).toHaveDisplayValue(expectedText);
  });

  it("moves a line up", async () => {
    await openLine(JOB_TITLE);

    await pressControl("Move line up");

    const texts = listTexts(await waitForSavedCv(user, cv));
    expect(texts.slice(0, 2)).toEqual([JOB_TITLE, "Maya Lindqvist"]);
  });

  it("deletes a line", async () => {
    await openLine(WEAK_BULLET);

    await pressControl("Delete line");

    expect(listTexts(await waitForSavedCv(user, cv))).not.toContain(WEAK_BULLET);
  });

  it("corrects a line's kind", async () => {
    await openLine(WEAK_BULLET);
    await pressControl("Line type");

    await pressControl(/^Plain text/, "radio");

    expect(getLine(await waitForSavedCv(user, cv), WEAK_BULLET).kind).toBe("text");
  });
});

describe("sections", () => {
  it("adds a section with a typed heading", async () => {
    await openEditor(user, cv);
    await pressControl("Add a section");
    await pressControl("Awards");

    await fillField("Section heading", "Honours");

    const { sections } = await waitForSavedCv(user, cv);
    expect(sections.at(-1)).toMatchObject({ heading: "Honours", kind: "awards" });
  });

  it("corrects a section's kind", async () => {
    await openSection("Projects");
    await pressControl("Section type");

    await pressControl("Volunteering", "radio");

    expect(getSection(await waitForSavedCv(user, cv), "Projects").kind).toBe("volunteering");
  });

  it("restores a deleted section with Undo", async () => {
    await openSection("Experience");
    await pressControl("Delete section");

    await pressControl("Undo");

    expect((await waitForSavedCv(user, cv)).sections).toEqual(cv.sections);
  });
});

describe("fixes", () => {
  it("opens the line of a fix that is tapped in the report", async () => {
    await renderApp({ user, route: `/cv/${cv.id}` });

    await pressControl(/Worked on internal tools.*undersells you/);

    expect(await screen.findByLabelText("Line text")).toHaveDisplayValue(WEAK_BULLET);
  });

  it("scrolls to the selected line", async () => {
    const scrollToIndex = jest.spyOn(FlatList.prototype, "scrollToIndex");
    await openLine(JOB_TITLE);

    await fireEventAsync(screen.UNSAFE_getAllByType(FlatList).at(-1), "layout", {
      nativeEvent: { layout: { width: 390, height: 300 } },
    });

    await waitFor(() => expect(scrollToIndex.mock.lastCall).toMatchObject([{ index: 2 }]));
  });

  it("applies a spelling fix in one tap", async () => {
    await openLine(MISSPELT_BULLET);

    await pressControl("Change to “environment”");

    expect(listTexts(await waitForSavedCv(user, cv))).toContain(
      "Helped with the migration of the billing environment to AWS",
    );
    expect(screen.queryByText(/looks misspelt/)).not.toBeOnTheScreen();
  });
});

describe("score", () => {
  it("marks the score as outdated after an edit", async () => {
    await openEditor(user, cv);
    await editJobTitle("Staff Engineer");

    await pressControl("Done");

    await screen.findByText("Saved");
    expect(screen.getByText("This score is out of date")).toBeOnTheScreen();
  });

  it("scores the edited text for one ATS score, and shows the change", async () => {
    await openLine(WEAK_BULLET);
    await fillField("Line text", "Built 6 tools that cut support time by 20%");
    await pressControl("Done");

    await pressControl("Score again");

    expect(await screen.findByText(/^Up \d+ points? since your last score$/)).toBeOnTheScreen();
    expect((await fetchUsage(user, "atsScores")).used).toBe(2);
  });
});

it("renders one row for a keystroke in a 300-line CV, including its save", async () => {
  const items = Array.from({ length: 300 }, (_, index) => ({
    id: `line-${index}`,
    kind: "bullet",
    text: `Achievement ${index}`,
  }));
  const section = { id: "section", heading: "Experience", kind: "experience", items };
  await user.api.patch(`/cvs/${cv.id}`, { sections: [section] });
  const renderRow = jest.spyOn(EditorRow, "type");
  await openEditor(user, cv, items[5]);
  await screen.findByLabelText("Line text");
  renderRow.mockClear();

  await fillField("Line text", "Achievement 5!");

  await screen.findByText("Saved");
  expect(renderRow.mock.calls.map(([props]) => props.rowId)).toEqual(["line-5"]);
});
