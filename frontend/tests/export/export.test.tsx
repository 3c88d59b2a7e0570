import { screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { editJobTitle, openEditor } from "../editor/support";
import { device, pressControl, restartApp, setOnline, waitForServerState } from "../support";
import { arrangeCv, openExport, pickDirectory, sharePdf, waitForSharedFile } from "./support";

async function arrangeCvWithPlaceholder() {
  const arrangement = await arrangeCv();
  const { user, cv } = arrangement;
  cv.sections.at(-1).items[0].text = "Cut costs by [?]%";
  await user.api.patch(`/cvs/${cv.id}`, { sections: cv.sections, baseRevision: cv.revision });
  return arrangement;
}

it("shares the PDF offline after a restart", async () => {
  const arrangement = await arrangeCv();
  await openExport(arrangement);
  await setOnline(false);
  await restartApp({ route: arrangement.route });

  const file = await sharePdf();

  expect(file).toMatchObject({ name: "Maya Lindqvist - CV.pdf", mimeType: "application/pdf" });
});

it("prints edits that have not reached the server", async () => {
  const { user, cv, route } = await arrangeCv();
  await openEditor(user, cv);
  await setOnline(false);
  await editJobTitle("Staff Platform Engineer");
  await restartApp({ route });

  const { content } = await sharePdf();

  expect(content.toString()).toContain("Staff Platform Engineer");
});

it("opens the whole CV in the preview", async () => {
  await openExport(await arrangeCv());

  await pressControl("Open the full preview");

  expect((await screen.findByTestId("web-view")).props.source.html).toContain("Swedish (native)");
});

describe("template choice", () => {
  it("applies to the PDF", async () => {
    await openExport(await arrangeCv());
    await pressControl("Modern", "radio");
    await screen.findByRole("radio", { name: "Modern", checked: true });

    const { printOptions } = await sharePdf();

    expect(printOptions.html).toContain("--accent: #1d4fb8");
  });

  it("survives a restart while offline", async () => {
    const arrangement = await arrangeCv();
    await openExport(arrangement);
    await setOnline(false);
    await pressControl("Compact", "radio");
    await screen.findByRole("radio", { name: "Compact", checked: true });

    await restartApp({ route: arrangement.route });

    expect(await screen.findByRole("radio", { name: "Compact" })).toBeChecked();
  });

  it("is stored on the CV after reconnecting on another screen", async () => {
    const arrangement = await arrangeCv();
    await openExport(arrangement);
    await setOnline(false);
    await pressControl("Executive", "radio");
    await pressControl("Back");

    await setOnline(true);

    const { user, cv } = arrangement;
    await waitForServerState(user, `/cvs/${cv.id}`, { templateId: "executive" });
  });
});

describe("paper size", () => {
  it("is US Letter on a device in the United States", async () => {
    device.languageTags = ["en-US"];
    await openExport(await arrangeCv());

    const { printOptions } = await sharePdf();

    expect(printOptions).toMatchObject({ width: 612, height: 792 });
  });

  it("follows the user's choice", async () => {
    device.languageTags = ["en-US"];
    await openExport(await arrangeCv());
    await pressControl("Paper size: US Letter");
    await pressControl(/^A4/, "radio");
    await screen.findByRole("button", { name: "Paper size: A4" });

    const { printOptions } = await sharePdf();

    expect(printOptions).toMatchObject({ width: 595, height: 842 });
  });
});

describe("an unfilled placeholder", () => {
  it("shows a warning", async () => {
    await openExport(await arrangeCvWithPlaceholder());

    expect(screen.getByText("1 line still has [?] in place of your own figure.")).toBeOnTheScreen();
  });

  it("is exported only after confirmation", async () => {
    await openExport(await arrangeCvWithPlaceholder());
    await pressControl("Share PDF");
    await screen.findByText("A figure is missing");
    expect(shareAsync).not.toHaveBeenCalled();

    await pressControl("Export anyway");

    expect((await waitForSharedFile()).content.toString()).toContain("Cut costs by [?]%");
  });
});

describe("downloading", () => {
  it("keeps an existing file of the same name", async () => {
    const existingFile = new File(pickDirectory(), "Maya Lindqvist - CV.pdf");
    existingFile.write("earlier");
    await openExport(await arrangeCv());

    await pressControl("Download PDF");

    expect(await screen.findByText("Saved as Maya Lindqvist - CV (2).pdf")).toBeOnTheScreen();
    expect(String(await existingFile.bytes())).toBe("earlier");
  });

  it("finds an unused name when the directory lists its files by id", async () => {
    const directory = pickDirectory();
    new File(directory, "Maya Lindqvist - CV.pdf").write("earlier");
    jest.spyOn(directory, "list").mockReturnValue([new File(directory, "msf:31")]);
    await openExport(await arrangeCv());

    await pressControl("Download PDF");

    expect(await screen.findByText("Saved as Maya Lindqvist - CV (2).pdf")).toBeOnTheScreen();
  });

  it("reports a printing failure", async () => {
    pickDirectory();
    jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error("No space left on device"));
    await openExport(await arrangeCv());

    await pressControl("Download PDF");

    expect(await screen.findByText(/We couldn't save the file/)).toBeOnTheScreen();
  });
});
