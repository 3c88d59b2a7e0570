export * from "./app";
export * from "./auth";
export * from "./cvs";
export { device } from "./device";
export * from "./interactions";
export * from "./network";
export { addTestRoute } from "./routeContext";
export * from "./server";
