import { screen } from "@testing-library/react-native";

import { BillingError } from "@/services/billing";
import { unavailableBilling } from "@/services/unavailableBilling";

import { FakeBilling } from "../../dev/FakeBilling";
import {
  createTestEmail,
  createTestUser,
  failNextRequest,
  fetchLoginEmail,
  fillField,
  findSelectedCvsTab,
  holdNextRequest,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
  setOnline,
  waitForServerState,
} from "../support";

const START_TRIAL = "Start 3-day free trial";

async function openPicker({ billing = new FakeBilling(), ...userOptions } = {}) {
  const user = await createTestUser({ tier: "none", ...userOptions });
  await renderApp({ user, billing, route: "/plans" });
  return { user, billing };
}

function createBilling(outcome) {
  const billing = new FakeBilling();
  billing.setOutcome(outcome);
  return billing;
}

function waitForEntitlement(user, expectedFields) {
  return waitForServerState(user, "/entitlements/current", expectedFields);
}

describe("plans", () => {
  it("takes a new user from sign-in through a Pro trial to the CVs tab", async () => {
    const email = createTestEmail();
    await renderApp();
    await fillField("E-mail address", email);
    await pressControl("Send login link");
    await screen.findByLabelText("6-digit code");
    await fillField("6-digit code", (await fetchLoginEmail(email)).code);
    await pressControl("Sign in");

    await pressControl(START_TRIAL);

    expect(await screen.findByText("You're now on Pro.")).toBeOnTheScreen();
    expect(await findSelectedCvsTab()).toBeVisible();
  });

  it("shows the store's prices with the server's limits", async () => {
    await openPicker();

    const cards = await screen.findAllByRole("radio");

    expect(cards.map((card) => card.props.accessibilityLabel)).toEqual([
      "Starter, $6.99 a month, 10 ATS scores, 20 AI rewrites, 3 tailored CVs, 3 cover letters, 2 interviews",
      "Pro, $14.99 a month, 40 ATS scores, 100 AI rewrites, 15 tailored CVs, 15 cover letters, 10 interviews",
      "Premium, $29.99 a month, 150 ATS scores, 400 AI rewrites, 50 tailored CVs, 50 cover letters, 30 interviews",
    ]);
  });

  it.each([
    [/^Premium/, { tier: "premium", period: "year" }],
    [/^Starter/, { tier: "starter", period: "month" }],
  ])("starts a trial of %s as %j when Yearly is selected", async (cardName, expectedPlan) => {
    const { user } = await openPicker();
    await pressControl("Yearly", "tab");
    await pressControl(cardName, "radio");

    await pressControl(START_TRIAL);

    await waitForEntitlement(user, { ...expectedPlan, status: "trial" });
  });

  it("can be skipped", async () => {
    await openPicker();
    await screen.findAllByRole("radio");

    await pressControl("Skip for now");

    expect(await findSelectedCvsTab()).toBeVisible();
  });

  it("does not sell the current plan again", async () => {
    await openPicker({ tier: "starter" });

    expect(await screen.findByRole("button", { name: "Your current plan" })).toBeDisabled();
  });

  it.each(["trial", "active"])("changes the tier and keeps the status %s", async (status) => {
    const { user } = await openPicker({ tier: "starter", status });
    await pressControl(/^Premium/, "radio");

    await pressControl("Change plan");

    await waitForEntitlement(user, { tier: "premium", status });
  });

  it("subscribes an expired account without a trial", async () => {
    const { user } = await openPicker({ tier: "pro", status: "expired" });

    await pressControl("Subscribe");

    await waitForEntitlement(user, { tier: "pro", status: "active" });
  });

  it("promises no second trial", async () => {
    await openPicker({ tier: "pro", status: "expired" });

    expect(await screen.findByRole("button", { name: "Subscribe" })).toBeEnabled();
    expect(screen.getByText("Renews at $14.99 a month until you cancel.")).toBeVisible();
  });
});

describe("store states", () => {
  it("shows progress during a slow purchase", async () => {
    holdNextRequest("POST /entitlements/sync");
    await openPicker();

    await pressControl(START_TRIAL);

    expect(await screen.findByRole("button", { name: START_TRIAL, busy: true })).toBeDisabled();
  });

  it("reports a refused purchase and changes nothing", async () => {
    const { user } = await openPicker({ billing: createBilling("purchase_refused") });

    await pressControl(START_TRIAL);

    expect(await screen.findByText(/The store declined the purchase/)).toBeVisible();
    await waitForEntitlement(user, { tier: "none" });
  });

  it("shows no error after a cancelled purchase", async () => {
    const { billing } = await openPicker();
    let rejectPurchase;
    jest
      .spyOn(billing, "startTrial")
      .mockReturnValue(new Promise((_, reject) => (rejectPurchase = reject)));
    await pressControl(START_TRIAL);
    await screen.findByRole("button", { name: START_TRIAL, busy: true });

    rejectPurchase(new BillingError("purchase_cancelled"));

    expect(await screen.findByRole("button", { name: START_TRIAL, busy: false })).toBeEnabled();
    expect(screen.queryByText("The purchase was cancelled.")).toBeNull();
  });

  it("offers Retry while the store is unreachable", async () => {
    const { billing } = await openPicker({ billing: createBilling("store_unreachable") });
    await screen.findByText(/We couldn't reach the store/);
    billing.setOutcome("success");

    await pressControl("Retry");

    expect(await screen.findAllByRole("radio")).toHaveLength(3);
  });

  it("explains that a build without a store sells no plans", async () => {
    await openPicker({ billing: unavailableBilling });

    expect(await screen.findByText("The store isn't available")).toBeVisible();
    expect(screen.getByRole("button", { name: "Skip for now" })).toBeEnabled();
  });
});

describe("receipts", () => {
  it("restores a purchase from another device", async () => {
    const billing = new FakeBilling();
    await billing.startTrial("premium", "year");
    const { user } = await openPicker({ billing });
    await screen.findAllByRole("radio");

    await pressControl("Restore purchase");

    expect(await findSelectedCvsTab()).toBeVisible();
    await waitForEntitlement(user, { tier: "premium" });
  });

  it("reports that there is nothing to restore", async () => {
    await openPicker();
    await screen.findAllByRole("radio");

    await pressControl("Restore purchase");

    expect(await screen.findByText("This store account has no active plan.")).toBeOnTheScreen();
  });

  it("does not buy again when a failed sync is retried", async () => {
    failNextRequest("POST /entitlements/sync", "timeout");
    const { user, billing } = await openPicker();
    const startTrial = jest.spyOn(billing, "startTrial");
    await pressControl(START_TRIAL);

    await pressControl("Retry");

    await waitForEntitlement(user, { tier: "pro" });
    expect(startTrial).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["a restart", () => restartApp()],
    ["reconnecting", () => setOnline(false).then(() => setOnline(true))],
    ["resuming", () => setAppState("background").then(() => setAppState("active"))],
  ])("repeats a failed sync after %s", async (_name, triggerSync) => {
    failNextRequest("POST /entitlements/sync", "timeout");
    const { user } = await openPicker();
    await pressControl(START_TRIAL);
    await screen.findByRole("button", { name: "Retry" });

    await triggerSync();

    await waitForEntitlement(user, { tier: "pro" });
  });

  it.each(["active", "grace", "expired"])("syncs the store's change to %s", async (status) => {
    const { user, billing } = await openPicker();
    await pressControl(START_TRIAL);
    await findSelectedCvsTab();

    billing.setSubscriptionState(status);

    await waitForEntitlement(user, { status });
  });
});
