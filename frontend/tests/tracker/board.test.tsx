import { randomUUID } from "node:crypto";

import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { CardSummary } from "@/components/tracker/board/CardSummary";
import { triggerHaptic } from "@/utils/haptics";

import { createTestUser, device, getRequests, modifyNextResponse } from "../support";
import {
  createApplication,
  findCard,
  moveCard,
  openTracker,
  waitForApplications,
  waitForSync,
} from "./support";

jest.mock("@/utils/haptics");
jest.mock("@/components/tracker/board/CardSummary", () => ({
  CardSummary: jest.fn(jest.requireActual("@/components/tracker/board/CardSummary").CardSummary),
}));

// Positions on a 390-point screen whose only card is in Applied.
const CARD = { x: 200, y: 90 };
const INTERVIEW_HEADER = { x: 200, y: 210 };
const OFFER_DROP_TARGET = { x: 60, y: -30 };

let user;
let application;

beforeEach(async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  user = await createTestUser();
  application = await createApplication(user);
});

/** Emits the native events directly, because `fireGestureHandler` cannot hold a gesture. */
async function emitGestureEvent(eventName: string, event: object) {
  const { handlerTag } = getByGestureTestId("card-drag");
  await act(async () => void DeviceEventEmitter.emit(eventName, { handlerTag, ...event }));
}

async function dragCard(destination) {
  await emitGestureEvent("onGestureHandlerStateChange", {
    oldState: State.BEGAN,
    state: State.ACTIVE,
    ...CARD,
  });
  await emitGestureEvent("onGestureHandlerEvent", { state: State.ACTIVE, ...destination });
}

function endDrag(state = State.END) {
  return emitGestureEvent("onGestureHandlerStateChange", { oldState: State.ACTIVE, state });
}

function listRenderedTitles() {
  return jest.mocked(CardSummary).mock.calls.map(([{ title }]) => title);
}

it.each([
  ["a stage's section", INTERVIEW_HEADER, "interview"],
  ["a drop target", OFFER_DROP_TARGET, "offer"],
])("moves a card that is dragged to %s", async (_name, destination, expectedStage) => {
  await openTracker(user);
  await dragCard(destination);

  await endDrag();

  await waitForApplications(user, [{ stage: expectedStage }]);
});

it("mirrors the drop targets in Arabic", async () => {
  device.languageTags = ["ar-EG"];
  await openTracker(user);
  await dragCard({ ...OFFER_DROP_TARGET, x: 390 - OFFER_DROP_TARGET.x });

  await endDrag();

  await waitForApplications(user, [{ stage: "offer" }]);
});

it("triggers a haptic on lift, on a new target and on drop", async () => {
  await openTracker(user);
  await dragCard(INTERVIEW_HEADER);

  await endDrag();

  await findCard("Analyst, Acme, Interview");
  expect(jest.mocked(triggerHaptic).mock.calls.flat()).toEqual(["primary", "selection", "success"]);
});

it("keeps the stage when the system cancels a drag", async () => {
  await openTracker(user);
  await dragCard(INTERVIEW_HEADER);

  await endDrag(State.CANCELLED);

  expect(await findCard("Analyst, Acme, Applied")).toBeOnTheScreen();
  expect(getRequests(/^PATCH \/applications/)).toEqual([]);
});

it("auto-scrolls to the last stage while a card is held at the bottom edge", async () => {
  await openTracker(user);
  const list = screen.getByTestId("board");
  await fireEventAsync(list, "layout", { nativeEvent: { layout: { width: 390, height: 200 } } });
  await fireEventAsync(list, "contentSizeChange", 390, 420);
  await dragCard({ x: 200, y: 195 });
  await waitFor(() =>
    expect(screen.getByTestId("drag-preview", { includeHiddenElements: true })).toHaveTextContent(
      /Withdrawn/,
    ),
  );

  await endDrag();

  await waitForApplications(user, [{ stage: "withdrawn" }]);
});

describe("with 500 cards", () => {
  beforeEach(async () => {
    const otherApplications = Array.from({ length: 499 }, (_, index) => ({
      ...application,
      id: randomUUID(),
      title: `Role ${index}`,
    }));
    modifyNextResponse("GET /applications", (page) => ({
      ...page,
      results: [application, ...otherApplications],
    }));
    await openTracker(user);
  });

  it("mounts only the first rows", () => {
    expect(screen.getByRole("header", { name: "Applied, 500 applications" })).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Move /)).toHaveLength(9);
  });

  it("re-renders no other card when one moves and syncs", async () => {
    jest.mocked(CardSummary).mockClear();

    await moveCard("Analyst", "Offer");

    await waitForSync(user);
    // Role 8 mounts in the space that the moved card left.
    expect(listRenderedTitles()).toEqual(["Role 8"]);
  });
});
