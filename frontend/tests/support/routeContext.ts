import { readdirSync } from "node:fs";
import path from "node:path";

const ROUTES_DIRECTORY = path.join(__dirname, "../../src/app");

const testRoutes = new Map();

/** Adds the signed-in route `/name`, for testing a shared component apart from any feature. */
export function addTestRoute(name: string, Component) {
  testRoutes.set(`./(app)/${name}.tsx`, { default: Component });
}

/** Returns the equivalent of Metro's `require.context` for the route files. */
export function createRouteContext() {
  const fileKeys = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(".tsx"))
    .map((filePath) => `./${filePath.replaceAll(path.sep, "/")}`);
  const loadRoute = (key: string) =>
    testRoutes.get(key) ?? jest.requireActual(path.join(ROUTES_DIRECTORY, key));
  return Object.assign(loadRoute, { keys: () => [...fileKeys, ...testRoutes.keys()] });
}
