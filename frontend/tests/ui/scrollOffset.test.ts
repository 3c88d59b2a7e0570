import { calculateScrollOffset } from "@/components/ui/useScrollToFocusedInput";

const VIEWPORT = { top: 100, height: 300 };

it.each([
  ["keeps the offset for a visible input", { top: 200, height: 54 }, 100],
  ["shows a covered input with its error line", { top: 500, height: 96 }, 352],
  ["shows the label of an input that is taller than the viewport", { top: 500, height: 264 }, 444],
])("%s", (_name, input, expectedOffset) => {
  expect(calculateScrollOffset(input, VIEWPORT)).toBe(expectedOffset);
});
