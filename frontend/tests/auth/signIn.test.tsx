import { screen } from "@testing-library/react-native";

import {
  anonymousApi,
  createTestEmail,
  createTestUser,
  failNextRequest,
  fetchLoginEmail,
  fillField,
  findSelectedCvsTab,
  getRequests,
  holdNextRequest,
  openLink,
  pressControl,
  renderApp,
  requestLinkRoute,
  restartApp,
  setOnline,
} from "../support";

async function submitEmail(email) {
  await fillField("E-mail address", email);
  await pressControl("Send login link");
}

async function openCodeScreen(email) {
  await renderApp();
  await submitEmail(email);
  await screen.findByRole("header", { name: "Check your e-mail" });
  return fetchLoginEmail(email);
}

async function submitCode(code) {
  await fillField("6-digit code", code);
  await pressControl("Sign in");
}

const findPlanPicker = () => screen.findByRole("header", { name: "Choose your plan" });

describe("e-mail form", () => {
  it.each(["", "sam", "sam@example"])("rejects %j without a request", async (email) => {
    await renderApp();

    await submitEmail(email);

    expect(await screen.findByText("Enter an address like name@example.com.")).toBeVisible();
    expect(getRequests("POST /auth/link")).toEqual([]);
  });

  it("accepts an address with surrounding spaces", async () => {
    const email = createTestEmail();
    await renderApp();

    await submitEmail(` ${email} `);

    expect(await screen.findByText(`We sent a login link to ${email}`)).toBeVisible();
  });

  it("shows progress while the server is slow", async () => {
    holdNextRequest("POST /auth/link");
    await renderApp();

    await submitEmail(createTestEmail());

    expect(
      await screen.findByRole("button", { name: "Send login link", busy: true }),
    ).toBeDisabled();
  });

  it("offers Retry after the 15 s timeout", async () => {
    failNextRequest("POST /auth/link", "timeout");
    await renderApp();
    await submitEmail(createTestEmail());

    await pressControl("Retry");

    expect(await screen.findByRole("header", { name: "Check your e-mail" })).toBeVisible();
    expect(getRequests("POST /auth/link")[0].timeout).toBe(15_000);
  });

  it("reports that the device is offline", async () => {
    await setOnline(false);
    await renderApp();

    await submitEmail(createTestEmail());

    expect(await screen.findByText(/You're offline/)).toBeVisible();
  });
});

describe("login link", () => {
  it("opens the plan picker for a new user", async () => {
    const { token } = await openCodeScreen(createTestEmail());

    await openLink(`/verify?token=${token}`);

    expect(await findPlanPicker()).toBeVisible();
  });

  it("opens the CVs tab for a returning user when it launches the app", async () => {
    const { email } = await createTestUser();

    await renderApp({ route: await requestLinkRoute(email) });

    expect(await findSelectedCvsTab()).toBeVisible();
  });

  it("starts a session that survives a restart", async () => {
    await renderApp({ route: await requestLinkRoute(createTestEmail()) });
    await findPlanPicker();

    await restartApp();

    expect(await findSelectedCvsTab()).toBeVisible();
  });

  it("leads back to the e-mail form when it has expired", async () => {
    const email = createTestEmail();
    const route = await requestLinkRoute(email);
    await anonymousApi.post("/dev/expire-links", { email });
    await renderApp({ route });
    await screen.findByText("Link expired, request a new one");

    await pressControl("Request a new link");

    expect(await screen.findByLabelText("E-mail address")).toBeVisible();
  });

  it("leads back to the e-mail form when it expired while the app waited for it", async () => {
    await openCodeScreen(createTestEmail());
    await openLink("/verify?token=expired");

    await pressControl("Request a new link");

    expect(await screen.findByLabelText("E-mail address")).toBeVisible();
  });

  it("can be retried after a network failure", async () => {
    failNextRequest("POST /auth/verify", "offline");
    await renderApp({ route: await requestLinkRoute(createTestEmail()) });

    await pressControl("Retry");

    expect(await findPlanPicker()).toBeVisible();
  });
});

describe("login link while signed in", () => {
  it("keeps the session and leaves the link unused by default", async () => {
    const route = await requestLinkRoute(createTestEmail());
    await renderApp({ user: await createTestUser(), route });
    await screen.findByText("You're already signed in");

    await pressControl("Stay signed in");

    expect(await findSelectedCvsTab()).toBeVisible();
    expect(getRequests("POST /auth/verify")).toEqual([]);
  });

  it("switches to the link's account after sign-out is confirmed", async () => {
    const { email } = await createTestUser({ tier: "premium" });
    await renderApp({ user: await createTestUser({ tier: "starter" }) });
    await findSelectedCvsTab();
    await openLink(await requestLinkRoute(email));
    await pressControl("Switch account");

    await pressControl("Sign out");

    expect(await screen.findByText("150 ATS scores left this month")).toBeVisible();
  });
});

describe("login code", () => {
  it("signs in with a code that was pasted with a space", async () => {
    const { code } = await openCodeScreen(createTestEmail());

    await submitCode(`${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await findPlanPicker()).toBeVisible();
  });

  it("reports a wrong code", async () => {
    const { code } = await openCodeScreen(createTestEmail());

    await submitCode(code === "000000" ? "111111" : "000000");

    expect(await screen.findByText(/That code isn't right/)).toBeVisible();
  });

  it("sends a new e-mail on request", async () => {
    const email = createTestEmail();
    const firstEmail = await openCodeScreen(email);

    await pressControl("Send a new e-mail");

    expect(await screen.findByText("We sent you a new e-mail.")).toBeOnTheScreen();
    expect(await fetchLoginEmail(email)).not.toEqual(firstEmail);
  });
});

describe("other links", () => {
  it("shows the e-mail form for a link that needs a session", async () => {
    await renderApp({ route: "/tracker" });

    expect(await screen.findByLabelText("E-mail address")).toBeVisible();
  });

  it("leads from an unknown link into the app", async () => {
    await renderApp({ user: await createTestUser(), route: "/unknown" });

    await pressControl("Open Hirelight");

    expect(await findSelectedCvsTab()).toBeVisible();
  });
});
