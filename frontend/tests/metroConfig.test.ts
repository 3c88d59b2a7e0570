jest.mock("expo/metro-config", () => ({}));
jest.mock("nativewind/metro", () => ({}));

it("refuses to bundle the dev project from the app's directory", () => {
  expect(() => jest.requireActual("../dev/metro.config")).toThrow(/projectRoot=.+dev, not in cwd=/);
});
