import { screen } from "@testing-library/react-native";

import { JOB_POST } from "../letters/support";
import { createTestUser, renderApp } from "../support";
import { resetAudioDevice } from "./audioDevice";

beforeEach(resetAudioDevice);

it("omits the gender marker of a role in the link", async () => {
  const role = encodeURIComponent("Koch (m/w/d)");

  await renderApp({ user: await createTestUser(), route: `/interview/new?role=${role}` });

  expect(await screen.findByLabelText("Role title")).toHaveDisplayValue("Koch");
});

it("omits the gender marker of the linked job's title", async () => {
  const user = await createTestUser();
  const post = { ...JOB_POST, title: "Koch (m/w/d)" };
  const { data: job } = await user.api.post("/job-descriptions", post);

  await renderApp({ user, route: `/interview/new?jobDescriptionId=${job.id}` });

  expect(await screen.findByDisplayValue("Koch")).toBeOnTheScreen();
});
