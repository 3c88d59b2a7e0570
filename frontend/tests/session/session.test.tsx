import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { fetchUser } from "@/api/users";
import { Button, Text } from "@/components/ui";
import { useSession } from "@/context/SessionContext";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useUsageQuery } from "@/queries/billing";
import { useServerEvent } from "@/queries/events";
import { AccountStorage } from "@/services/AccountStorage";
import { secureTokenStore } from "@/services/secureTokenStore";

import { FakeBilling } from "../../dev/FakeBilling";
import { DevMenu } from "../../dev/menu/DevMenu";
import {
  addTestRoute,
  anonymousApi,
  countOpenSockets,
  createCv,
  createTestUser,
  device,
  dropSockets,
  failNextRequest,
  findSignInForm,
  getRequests,
  holdNextRequest,
  openLink,
  pressControl,
  renderApp,
  requestLinkRoute,
  restartApp,
  setAppState,
  setOnline,
  setServerReachable,
} from "../support";

// The dev menu's SafeAreaProvider renders nothing until the native view reports its insets.
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

const ROUTE = "/session";
const onServerEvent = jest.fn();

function SessionRoute() {
  const { signOut } = useSession();
  const usage = useUsageQuery().data;
  useServerEvent(onServerEvent);
  return (
    <>
      <Text>{useIsOnline() ? "Online" : "Offline"}</Text>
      <Text>Limit: {usage?.counters.atsScores.limit ?? "unknown"}</Text>
      <Button label="Sign out" onPress={signOut} />
    </>
  );
}

addTestRoute("session", SessionRoute);

async function openSession(tokenOverrides = {}) {
  const user = await createTestUser({ tier: "pro" });
  await renderApp({ user: { ...user, ...tokenOverrides }, route: ROUTE });
  await screen.findByText("Limit: 40");
  return user;
}

async function expireAccessToken() {
  const session = await secureTokenStore.loadSession();
  await secureTokenStore.saveSession({ ...session, accessToken: "expired" });
}

const waitForSocketCount = (count) => waitFor(() => expect(countOpenSockets()).toBe(count));

describe("token refresh", () => {
  it("shares one refresh between concurrent requests", async () => {
    const releaseRefresh = holdNextRequest("POST /auth/refresh");
    await renderApp({
      user: { ...(await createTestUser()), accessToken: "expired" },
      route: ROUTE,
    });
    await screen.findByText("Limit: unknown");

    const requests = Promise.all([fetchUser(), fetchUser(), fetchUser()]);
    releaseRefresh();

    expect(await requests).toHaveLength(3);
    expect(getRequests("POST /auth/refresh")).toHaveLength(1);
  });

  it("stores the new access token", async () => {
    await openSession({ accessToken: "expired" });

    expect((await secureTokenStore.loadSession()).accessToken).toMatch(/^eyJ/);
  });

  it.each(["offline", "timeout", { status: 503, code: "service_unavailable" }])(
    "keeps the session when the refresh fails with %j",
    async (failure) => {
      const user = await createTestUser();
      failNextRequest("POST /auth/refresh", failure);
      await renderApp({ user: { ...user, accessToken: "expired" }, route: ROUTE });

      await waitFor(() => expect(getRequests("POST /auth/refresh")).not.toEqual([]));

      expect(await waitFor(fetchUser)).toMatchObject({ email: user.email });
    },
  );

  it("signs out but keeps drafts when the refresh token is rejected", async () => {
    const user = await createTestUser();
    const storage = new AccountStorage(user.id, "data");
    await storage.write("draft", "Dear team");
    await anonymousApi.post("/auth/logout", { refreshToken: user.refreshToken });

    await renderApp({ user: { ...user, accessToken: "expired" }, route: ROUTE });

    expect(await screen.findByText(/You've been signed out/)).toBeVisible();
    expect(await storage.read("draft")).toBe("Dear team");
  });
});

describe("offline", () => {
  it("opens with cached data after a cold start with an expired access token", async () => {
    await openSession();
    await expireAccessToken();
    await setOnline(false);

    await restartApp({ route: ROUTE });

    expect(await screen.findByText("Offline")).toBeVisible();
    expect(screen.getByText("Limit: 40")).toBeVisible();
  });

  it("refetches after reconnecting", async () => {
    const { email } = await openSession();
    await setOnline(false);
    await createTestUser({ email, tier: "premium" });

    await setOnline(true);

    expect(await screen.findByText("Limit: 150")).toBeVisible();
  });

  it("detects a network that returned while the app was in the background", async () => {
    await openSession();
    await setOnline(false);
    await setAppState("background");
    device.hasNetwork = true;

    await setAppState("active");

    expect(await screen.findByText("Online")).toBeVisible();
  });

  it("detects an unreachable server on a connected network", async () => {
    await openSession();
    setServerReachable(false);

    await expect(fetchUser()).rejects.toMatchObject({ code: "offline" });

    expect(await screen.findByText("Offline")).toBeVisible();
  });
});

describe("sign-out", () => {
  it("removes the tokens and all local data, also offline", async () => {
    const user = await openSession();
    await new AccountStorage(user.id, "data").write("draft", "Dear team");
    await setOnline(false);

    await pressControl("Sign out");

    await findSignInForm();
    expect(await secureTokenStore.loadSession()).toBeNull();
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining(user.id));
  });

  it("revokes the refresh token", async () => {
    const { refreshToken } = await openSession();

    await pressControl("Sign out");

    await waitFor(() =>
      expect(anonymousApi.post("/auth/refresh", { refreshToken })).rejects.toThrow("401"),
    );
  });

  it("shows none of the previous account's data to the next account", async () => {
    await openSession();
    await pressControl("Sign out");
    await findSignInForm();
    const { email } = await createTestUser({ tier: "starter" });
    holdNextRequest("GET /usage");
    await openLink(await requestLinkRoute(email));
    await screen.findByRole("tab", { name: "Tracker" });

    await openLink(ROUTE);

    expect(await screen.findByText("Limit: unknown")).toBeVisible();
  });
});

describe("dev menu", () => {
  it("switches from one account to another in one step", async () => {
    const children = <DevMenu billing={new FakeBilling()} />;
    await renderApp({ user: await createTestUser({ tier: "pro" }), route: ROUTE, children });
    await pressControl("Open dev menu");

    await pressControl(/^Premium trial/);

    expect(await screen.findByText("Limit: 150")).toBeVisible();
  });
});

describe("events", () => {
  it("delivers status changes after the socket has dropped", async () => {
    const user = await openSession();
    await waitForSocketCount(1);
    dropSockets();
    await waitForSocketCount(1);

    const { id } = await createCv(user);

    await waitFor(() =>
      expect(onServerEvent).toHaveBeenCalledWith({ type: "cv", id, status: "ready" }),
    );
  });

  it("connects after a handshake with an expired access token", async () => {
    await openSession({ accessToken: "expired" });

    await waitFor(() => expect(countOpenSockets()).toBe(1));
  });

  it("closes the socket in the background", async () => {
    await openSession();
    await waitForSocketCount(1);

    await setAppState("background");

    await waitForSocketCount(0);
  });
});
