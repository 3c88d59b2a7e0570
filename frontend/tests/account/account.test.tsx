import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { FakeBilling } from "../../dev/FakeBilling";
import { pickDirectory, waitForSavedFile, waitForSharedFile } from "../export/support";
import {
  createTestUser,
  failNextRequest,
  getRequests,
  pressControl,
  restartApp,
  setAppState,
  setOnline,
  setUsage,
  waitForServerState,
} from "../support";
import { openAccount, openNewAccount } from "./support";

const GRACE_BANNER = /^We couldn't renew your plan/;
const SYNC_ROUTE = "POST /entitlements/sync";

async function findMeterText(name: string) {
  const meter = await screen.findByRole("progressbar", { name });
  return meter.props.accessibilityValue.text;
}

async function fetchEntitlementDate(user, fieldName: string) {
  const { data: entitlement } = await user.api.get("/entitlements/current");
  return new Date(entitlement[fieldName]).toLocaleDateString("en-GB", { dateStyle: "medium" });
}

/** Creates a user whose Pro trial both the store and the server know. */
async function createSubscriber() {
  const user = await createTestUser({ tier: "none" });
  const billing = new FakeBilling();
  await user.api.post("/entitlements/sync", await billing.startTrial("pro", "month"));
  return { user, billing };
}

async function openSyncedAccount(user, billing) {
  await openAccount(user, { billing });
  await waitFor(() => expect(getRequests(SYNC_ROUTE)).toHaveLength(1));
}

describe("plan card", () => {
  it.each([
    ["trial", "Free trial", "Trial ends on", "trialEndsAt"],
    ["active", "Active", "Renews on", "renewsAt"],
    ["grace", "Payment due", "Access ends on", "graceEndsAt"],
  ])("shows the status %s with its date", async (status, badge, datePrefix, fieldName) => {
    const { user } = await openNewAccount({ status });

    const expectedDate = await fetchEntitlementDate(user, fieldName);
    expect(await screen.findByText(`${datePrefix} ${expectedDate}`)).toBeVisible();
    expect(screen.getByText(badge)).toBeVisible();
  });

  it.each([{ tier: "none" }, { status: "expired" }])("offers the plans for %j", async (options) => {
    await openNewAccount(options);

    await pressControl("See plans");

    expect(await screen.findByText("Choose your plan")).toBeVisible();
  });

  it("opens one plan picker for a double tap", async () => {
    await openNewAccount();
    const button = await screen.findByRole("button", { name: "Change plan" });

    await fireEventAsync.press(button);
    await fireEventAsync.press(button);

    expect(screen.getAllByText("Choose your plan", { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });

  it("opens the store's subscription settings", async () => {
    const { billing } = await openNewAccount();
    const onManage = jest.fn();
    billing.manageRequests.subscribe(onManage);

    await pressControl("Manage subscription");

    await waitFor(() => expect(onManage).toHaveBeenCalledTimes(1));
  });

  it("restores a purchase", async () => {
    const billing = new FakeBilling();
    await billing.startTrial("premium", "year");
    await openAccount(await createTestUser({ tier: "none" }), { billing });

    await pressControl("Restore purchase");

    expect(await screen.findByRole("header", { name: "Premium" })).toBeVisible();
  });
});

describe("usage", () => {
  it("shows five meters and the reset date", async () => {
    const user = await createTestUser();
    await setUsage(user, { atsScores: 1, optimizations: 12, coverLetters: 15, interviews: 4 });

    await openAccount(user);

    expect(await findMeterText("ATS scores")).toBe("1 of 40");
    expect(await findMeterText("AI rewrites")).toBe("12 of 100");
    expect(await findMeterText("Tailored CVs")).toBe("0 of 15");
    expect(await findMeterText("Cover letters")).toBe("15 of 15");
    expect(await findMeterText("Interviews")).toBe("4 of 10");
    expect(screen.getByText(/^Your limits reset on 1 \w+\.$/)).toBeVisible();
  });

  it("is kept after a change of tier", async () => {
    const { user, billing } = await createSubscriber();
    await setUsage(user, { interviews: 4 });
    await openAccount(user, { billing });
    await pressControl("Change plan");
    await pressControl(/^Starter/, "radio");

    await pressControl("Change plan");

    expect(await screen.findByText("4 of 2")).toBeVisible();
  });

  it("is readable after a cold start offline", async () => {
    await openNewAccount();
    await findMeterText("ATS scores");
    await setOnline(false);

    await restartApp({ route: "/account" });

    expect(await findMeterText("ATS scores")).toBe("0 of 40");
  });

  it("loads on Retry after a failure", async () => {
    failNextRequest("GET /usage", "timeout");
    await openNewAccount();

    await pressControl("Retry");

    expect(await findMeterText("ATS scores")).toBe("0 of 40");
  });
});

describe("membership sync", () => {
  it("sends a renewal that happened while the app was closed", async () => {
    const { user, billing } = await createSubscriber();
    billing.setSubscriptionState("active");

    await openAccount(user, { billing });

    expect(await screen.findByText("Active")).toBeVisible();
  });

  it("asks the store on returning to the foreground", async () => {
    const { user, billing } = await createSubscriber();
    jest.spyOn(billing, "onEntitlementChanged").mockReturnValue(() => {});
    await openSyncedAccount(user, billing);
    await setAppState("background");
    billing.setSubscriptionState("expired");

    await setAppState("active");

    expect(await screen.findByText("Expired")).toBeVisible();
  });

  it("shows the grace banner on another tab after a failed payment", async () => {
    const { user, billing } = await createSubscriber();
    await openSyncedAccount(user, billing);
    await pressControl("CVs", "tab");

    billing.setSubscriptionState("grace");

    expect(await screen.findByRole("button", { name: GRACE_BANNER })).toBeVisible();
  });

  it("removes the grace banner after the payment succeeds", async () => {
    const { user, billing } = await createSubscriber();
    billing.setSubscriptionState("grace");
    await openAccount(user, { billing });
    await screen.findByRole("button", { name: GRACE_BANNER });

    billing.setSubscriptionState("active");

    await screen.findByText("Active");
    expect(screen.queryByRole("button", { name: GRACE_BANNER })).toBeNull();
  });
});

describe("AI consent", () => {
  it("can be withdrawn", async () => {
    const { user } = await openNewAccount();

    await pressControl("Share with AI provider", "switch");

    await waitForServerState(user, "/me", { hasAiConsent: false });
  });

  it("stays on when the withdrawal fails", async () => {
    await openNewAccount();
    failNextRequest("PATCH /me", "timeout");

    await pressControl("Share with AI provider", "switch");

    expect(await screen.findByText("That took too long. Please try again.")).toBeOnTheScreen();
    expect(await screen.findByRole("switch", { checked: true })).toBeVisible();
  });

  it("is given again through the disclosure", async () => {
    const { user } = await openNewAccount({ hasAiConsent: false });
    await pressControl("Share with AI provider", "switch");

    await pressControl("Agree and continue");

    await waitForServerState(user, "/me", { hasAiConsent: true });
  });
});

describe("data download", () => {
  it("shares a ZIP with the user's records", async () => {
    await openNewAccount();
    await pressControl(/^Download my data/);

    await pressControl("Share");

    const { mimeType, content } = await waitForSharedFile();
    expect(mimeType).toBe("application/zip");
    expect(content.toString("latin1")).toMatch(/^PK.{28}data\.json/s);
  });

  it("saves the ZIP to a chosen directory", async () => {
    await openNewAccount();
    const directory = pickDirectory();
    await pressControl(/^Download my data/);

    await pressControl("Save to a folder");

    expect((await waitForSavedFile(directory)).name).toBe("Hirelight - My data.zip");
  });

  it("says that it needs a connection", async () => {
    await openNewAccount();
    await setOnline(false);
    await pressControl(/^Download my data/);

    await pressControl("Share");

    expect(await screen.findByText(/^You're offline\. Check your/)).toBeOnTheScreen();
  });

  it("explains the server's rate limit", async () => {
    const { user } = await openNewAccount();
    await waitFor(() => expect(user.api.get("/me/export")).rejects.toThrow("429"));
    await pressControl(/^Download my data/);

    await pressControl("Share");

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  });
});
