import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { apiClient } from "@/api/client";
import { MeteredActionButton } from "@/components/billing/MeteredActionButton";
import { useRequestId } from "@/hooks/useRequestId";
import { useRouteParams } from "@/hooks/useRouteParams";

import {
  addTestRoute,
  createCv,
  createTestUser,
  dropNextResponse,
  failNextRequest,
  fetchUsage,
  getRequests,
  pressControl,
  renderApp,
  setOnline,
  setUsage,
} from "../support";

const CREATE_REWRITE = "POST /rewrites";
const onSuccess = jest.fn();

function RewriteRoute() {
  const input = { ...useRouteParams(), prompt: "more leadership" };
  const withRequestId = useRequestId();
  const createRewrite = () =>
    withRequestId(input, (id) => apiClient.post("/rewrites", { id, ...input }));
  return (
    <MeteredActionButton
      counter="optimizations"
      isAiAction
      label="Rewrite"
      action={createRewrite}
      onSuccess={onSuccess}
    />
  );
}

addTestRoute("rewrite", RewriteRoute);

async function openRewriteRoute({ usedCount = 0, ...userOptions } = {}) {
  const owner = await createTestUser();
  const cv = await createCv(owner);
  const line = cv.sections.flatMap(({ items }) => items).find(({ kind }) => kind === "bullet");
  const user = await createTestUser({ email: owner.email, tier: "starter", ...userOptions });
  await setUsage(user, { optimizations: usedCount });
  await renderApp({ user, route: `/rewrite?cvId=${cv.id}&lineId=${line.id}` });
  return user;
}

describe("usage", () => {
  it("counts down the remaining uses", async () => {
    await openRewriteRoute({ usedCount: 18 });
    await screen.findByText("2 AI rewrites left this month");

    await pressControl("Rewrite");

    expect(await screen.findByText("1 AI rewrite left this month")).toBeVisible();
    expect(onSuccess).toHaveBeenCalledTimes(1);
  });

  it("sends one request for a double tap", async () => {
    await openRewriteRoute();
    const button = await screen.findByRole("button", { name: "Rewrite" });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText("19 AI rewrites left this month");
    expect(getRequests(CREATE_REWRITE)).toHaveLength(1);
  });

  it("counts once when a lost response is retried", async () => {
    dropNextResponse(CREATE_REWRITE);
    const user = await openRewriteRoute();
    await pressControl("Rewrite");

    await pressControl("Retry");

    await waitFor(() => expect(onSuccess).toHaveBeenCalled());
    expect(await fetchUsage(user, "optimizations")).toEqual({ used: 1, limit: 20 });
  });

  it("counts a repeated action after a success", async () => {
    await openRewriteRoute();
    await pressControl("Rewrite");
    await screen.findByText("19 AI rewrites left this month");

    await pressControl("Rewrite");

    expect(await screen.findByText("18 AI rewrites left this month")).toBeVisible();
  });
});

describe("refusals", () => {
  it("shows the reset date at the limit", async () => {
    await openRewriteRoute({ usedCount: 20 });

    await pressControl("Rewrite");

    expect(await screen.findByText("You've used this month's AI rewrites")).toBeOnTheScreen();
    expect(screen.getByText(/^Your limit resets on 1 [A-Z][a-z]+\./)).toBeOnTheScreen();
    expect(onSuccess).not.toHaveBeenCalled();
  });

  it("returns from the upgrade prompt's purchase with the new limit", async () => {
    await openRewriteRoute({ tier: "none" });
    await pressControl("Rewrite");
    await screen.findByText("You need a plan for this");
    await pressControl("See plans");

    await pressControl("Start 3-day free trial");

    expect(await screen.findByText("100 AI rewrites left this month")).toBeVisible();
  });

  it("offers Retry after an AI timeout", async () => {
    failNextRequest(CREATE_REWRITE, { status: 504, code: "ai_timeout" });
    await openRewriteRoute();

    await pressControl("Rewrite");

    expect(await screen.findByText(/The AI took too long/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
  });

  it("is disabled offline", async () => {
    await openRewriteRoute();

    await setOnline(false);

    expect(await screen.findByText(/You're offline/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Rewrite" })).toBeDisabled();
  });
});

describe("AI consent", () => {
  it("sends nothing when the user declines", async () => {
    await openRewriteRoute({ hasAiConsent: false });
    await pressControl("Rewrite");

    await pressControl("Not now");

    expect(await screen.findByRole("button", { name: "Rewrite", busy: false })).toBeEnabled();
    expect(getRequests(CREATE_REWRITE)).toEqual([]);
  });

  it("stores the agreement on the account before it runs the action", async () => {
    const user = await openRewriteRoute({ hasAiConsent: false });
    await pressControl("Rewrite");

    await pressControl("Agree and continue");

    await screen.findByText("19 AI rewrites left this month");
    expect((await user.api.get("/me")).data.hasAiConsent).toBe(true);
  });

  it("asks only once", async () => {
    await openRewriteRoute({ hasAiConsent: false });
    await pressControl("Rewrite");
    await pressControl("Agree and continue");
    await screen.findByText("19 AI rewrites left this month");

    await pressControl("Rewrite");

    expect(await screen.findByText("18 AI rewrites left this month")).toBeVisible();
  });
});
