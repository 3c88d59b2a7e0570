import { readdirSync } from "node:fs";
import path from "node:path";

const ROUTES_DIRECTORY = path.join(__dirname, "../../src/app");

const routesByKey = new Map();

/** Adds the signed-in route `/name`, for testing a shared component apart from any feature. */
export function addTestRoute(name: string, Component) {
  routesByKey.set(`./(app)/${name}.tsx`, { default: Component });
}

/**
 * Returns the equivalent of Metro's `require.context`. It loads every route at once, because
 * transforming one during a test blocks the event loop for longer than the app's request timeouts.
 */
export function createRouteContext() {
  const filePaths = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: "utf8" });
  for (const filePath of filePaths.filter((filePath) => filePath.endsWith(".tsx"))) {
    const key = `./${filePath.replaceAll(path.sep, "/")}`;
    routesByKey.set(key, jest.requireActual(path.join(ROUTES_DIRECTORY, filePath)));
  }
  const getRoute = (key: string) => routesByKey.get(key);
  return Object.assign(getRoute, { keys: () => [...routesByKey.keys()] });
}
