import { screen } from "@testing-library/react-native";

import { pickDirectory, waitForSavedFile } from "../export/support";
import { pressControl, renderApp, setUsage } from "../support";
import { arrangeLetter, fetchLetters } from "./support";

async function arrangeUserAtLimit() {
  const arrangement = await arrangeLetter({ tier: "starter" });
  await setUsage(arrangement.user, { coverLetters: 3 });
  return arrangement;
}

it("acceptance 6: shows the reset date at the limit and creates no letter", async () => {
  const { user, formRoute } = await arrangeUserAtLimit();
  const { resetDate } = (await user.api.get("/usage")).data;
  const resetMonth = new Date(resetDate).toLocaleString("en", { month: "long", timeZone: "UTC" });
  await renderApp({ user, route: formRoute });

  await pressControl("Generate");

  expect(
    await screen.findByText(new RegExp(`Your limit resets on 1 ${resetMonth}`)),
  ).toBeOnTheScreen();
  expect(await fetchLetters(user)).toHaveLength(1);
});

it("acceptance 6: downloads an existing letter at the limit", async () => {
  const directory = pickDirectory();
  await renderApp(await arrangeUserAtLimit());

  await pressControl("Download PDF");

  const { name, content } = await waitForSavedFile(directory);
  expect(name).toBe("Maya Lindqvist - Cover letter - Brightwave.pdf");
  expect(content.toString()).toMatch(
    /Maya Lindqvist.*\d{1,2} \w+ \d{4}.*Application for Platform Engineer.*Dear Hiring Manager,/s,
  );
});
