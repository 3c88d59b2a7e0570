import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";

import { secureTokenStore } from "@/services/secureTokenStore";

import {
  createTestUser,
  dropNextResponse,
  failNextRequest,
  fillField,
  getRequests,
  holdNextRequest,
  interceptNextRequest,
  pressControl,
  restartApp,
  setOnline,
} from "../support";
import {
  createApplication,
  fetchApplications,
  findCard,
  moveCard,
  openTracker,
  readStoredEdits,
  updateOnServer,
  waitForApplications,
  waitForSync,
} from "../tracker/support";

jest.mock("@/constants/tracker", () => ({
  ...jest.requireActual("@/constants/tracker"),
  MIN_RETRY_DELAY_MS: 10,
}));

const UPDATE_ROUTE = /^PATCH \/applications/;

let user;
let application;
let clipboard;

beforeEach(async () => {
  user = await createTestUser();
  application = await createApplication(user);
  ({ clipboard } = await openTracker(user));
});

async function addApplication(title: string) {
  await pressControl("Add manually");
  await fillField("Job title", title);
  await fillField("Company", "Globex");
  await pressControl("Save");
  await screen.findByText("History");
  await pressControl("Back");
}

async function saveNotes(notes: string) {
  await pressControl(/^Analyst, Acme/);
  await fillField("Notes", notes);
  await pressControl("Save notes");
  await pressControl("Back");
}

function getRefreshControl() {
  return screen.getByTestId("board").props.refreshControl.props;
}

function pullToRefresh() {
  return act(async () => getRefreshControl().onRefresh());
}

function waitForRefresh() {
  return waitFor(() => expect(getRefreshControl().refreshing).toBe(false));
}

/** Refreshes, and withholds the server's response. Returns the function that delivers it. */
async function startDelayedRefresh() {
  let deliverResponse;
  interceptNextRequest("GET /applications", async (_config, send) => {
    const response = await send();
    return new Promise((resolve) => (deliverResponse = () => resolve(response)));
  });
  await pullToRefresh();
  await waitFor(() => expect(deliverResponse).toBeDefined());
  return () => act(async () => deliverResponse());
}

it("replays a creation, an update and a deletion in order", async () => {
  await setOnline(false);
  await addApplication("Designer");
  await moveCard("Designer", "Offer");
  await pressControl(/^Analyst, Acme/);
  await pressControl("Delete application");
  await pressControl("Delete");

  await setOnline(true);

  await waitForApplications(user, [{ title: "Designer", stage: "offer" }]);
  const methods = getRequests(/^(?!GET)\w+ \/applications/).map(({ route }) => route.split(" ")[0]);
  expect(methods).toEqual(["POST", "PATCH", "DELETE"]);
});

describe("durability", () => {
  it("stores an edit before sending it", async () => {
    let editsAtSend;
    interceptNextRequest(UPDATE_ROUTE, async (_config, send) => {
      editsAtSend = await readStoredEdits(user);
      return send();
    });

    await moveCard("Analyst", "Offer");

    await waitForSync(user);
    expect(editsAtSend).toMatchObject([{ type: "update", values: { stage: "offer" } }]);
  });

  it("shows a pending move after a restart while offline", async () => {
    await setOnline(false);
    await moveCard("Analyst", "Interview");

    await restartApp({ route: "/tracker" });

    expect(await findCard("Analyst, Acme, Interview")).toBeOnTheScreen();
  });

  it("resends an edit that was in flight when the app was killed", async () => {
    holdNextRequest(UPDATE_ROUTE);
    await moveCard("Analyst", "Offer");
    await waitFor(() => expect(getRequests(UPDATE_ROUTE)).toHaveLength(1));

    await restartApp();

    await waitForApplications(user, [{ stage: "offer" }]);
  });

  it("syncs with an access token that expired while offline", async () => {
    await setOnline(false);
    await moveCard("Analyst", "Offer");
    await secureTokenStore.saveSession({
      accountId: user.id,
      accessToken: "expired",
      refreshToken: user.refreshToken,
    });
    await restartApp();

    await setOnline(true);

    await waitForApplications(user, [{ stage: "offer" }]);
    expect(getRequests("POST /auth/refresh")).toHaveLength(1);
  });

  it("warns when the device cannot store an edit", async () => {
    await setOnline(false);
    await pressControl("Move Analyst to…");
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("database or disk is full"));

    await pressControl("Offer", "radio");

    expect(
      await screen.findByText(/^We couldn't save your changes on this phone/),
    ).toBeOnTheScreen();
  });
});

describe("failures", () => {
  it("retries after a server error", async () => {
    failNextRequest(UPDATE_ROUTE, { status: 503, code: "service_unavailable" });

    await moveCard("Analyst", "Offer");

    await waitForApplications(user, [{ stage: "offer" }]);
  });

  it("creates one application when the first response is lost", async () => {
    dropNextResponse("POST /applications");

    await addApplication("Designer");

    await waitForSync(user);
    expect(await fetchApplications(user)).toMatchObject([
      { title: "Designer" },
      { title: "Analyst" },
    ]);
  });

  it("shows a rejected edit and sends the next one", async () => {
    await setOnline(false);
    await moveCard("Analyst", "Offer");
    await saveNotes("Call Sam");
    failNextRequest(UPDATE_ROUTE, { status: 400, code: "validation_error" });

    await setOnline(true);

    expect(await screen.findByText("Your change to Analyst wasn't saved")).toBeOnTheScreen();
    await waitForApplications(user, [{ stage: "applied", notes: "Call Sam" }]);
  });
});

describe("refetch", () => {
  it("does not revert a pending edit", async () => {
    holdNextRequest(UPDATE_ROUTE);
    await moveCard("Analyst", "Offer");
    await updateOnServer(user, application, { company: "Acme Labs" });

    await pullToRefresh();

    expect(await findCard("Analyst, Acme Labs, Offer")).toBeOnTheScreen();
  });

  it("does not revert an edit that was accepted while it was in flight", async () => {
    const deliverStaleResponse = await startDelayedRefresh();
    holdNextRequest("GET /applications");
    await moveCard("Analyst", "Offer");
    await waitForSync(user);

    await deliverStaleResponse();

    await waitForRefresh();
    expect(screen.getByLabelText(/^Analyst, Acme, Offer/)).toBeOnTheScreen();
  });
});

describe("two devices", () => {
  beforeEach(() => setOnline(false));

  it("keeps edits of different fields from both", async () => {
    await moveCard("Analyst", "Interview");
    await updateOnServer(user, application, { company: "Acme Labs" });

    await setOnline(true);

    await waitForSync(user);
    expect(await findCard("Analyst, Acme Labs, Interview")).toBeOnTheScreen();
  });

  it("keeps the later edit of one field, although the earlier one arrives last", async () => {
    await moveCard("Analyst", "Interview");
    await updateOnServer(user, application, { stage: "offer" });

    await setOnline(true);

    await waitForSync(user);
    expect(await findCard("Analyst, Acme, Offer")).toBeOnTheScreen();
  });

  it("does not restore an application that the other device deleted", async () => {
    await moveCard("Analyst", "Interview");
    await user.api.delete(`/applications/${application.id}`);

    await setOnline(true);

    expect(
      await screen.findByText("This application was deleted on another device."),
    ).toBeOnTheScreen();
    expect(await screen.findByText("No applications yet")).toBeOnTheScreen();
  });

  it("offers the text of a rejected edit for copying", async () => {
    await saveNotes("Call Sam");
    await user.api.delete(`/applications/${application.id}`);
    await setOnline(true);
    await screen.findByText("No applications yet");

    await pressControl("Copy what I typed");

    expect(clipboard.copyText).toHaveBeenCalledWith("Call Sam");
  });
});
