import { randomUUID } from "node:crypto";

import { type AxiosInstance, create } from "axios";
import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import type { Schemas } from "@/api/types";

type Role = Parameters<Page["getByRole"]>[0];
type Name = string | RegExp;
type LoginOptions = Partial<Pick<Schemas["Entitlement"], "tier" | "status">> & { email?: string };

export interface SceneContext {
  page: Page;
  language: string;
  t: TFunction;
  /** Calls the temporary server; after `signIn`, as that user. */
  api: AxiosInstance;
  /** Creates a user, by default on a Pro trial. Call it before `openRoute`. */
  signIn(options?: LoginOptions): Promise<void>;
  openRoute(route: string): Promise<unknown>;
  pressControl(name: Name, role?: Role): Promise<void>;
  fillField(label: Name, text: string): Promise<void>;
  waitForText(text: Name): Promise<void>;
  /** Saves the screen as DOMAIN-SCENE[-suffix].LANGUAGE.WIDTH.png. */
  captureScreen(suffix?: string): Promise<void>;
}

export type Scene = (context: SceneContext) => Promise<void>;

/** The type of the `scenes` export of each file in scenes/. */
export type Scenes = Record<string, Scene>;

type BaseContext = Pick<SceneContext, "page" | "language" | "t" | "captureScreen">;

export function createSceneContext(baseContext: BaseContext, apiUrl: string): SceneContext {
  const { page, language } = baseContext;
  const api = create({ baseURL: apiUrl, proxy: false });
  // The last match belongs to the topmost screen or sheet.
  const findControl = (role: Role, name: Name) =>
    page.getByRole(role, { name, exact: true }).last();

  async function signIn(options: LoginOptions = {}): Promise<void> {
    const email = `maya.${randomUUID().slice(0, 6)}@example.com`;
    const { data: login } = await api.post("/dev/test-login", { email, tier: "pro", ...options });
    const { accessToken, refreshToken } = login;
    api.defaults.headers.common.Authorization = `Bearer ${accessToken}`;
    await api.patch("/me", { hasAiConsent: true, language });
    const session = JSON.stringify({ accountId: login.user.id, accessToken, refreshToken });
    await page.addInitScript((json) => localStorage.setItem("session", json), session);
  }

  return {
    ...baseContext,
    api,
    signIn,
    openRoute: (route) => page.goto(route),
    pressControl: (name, role = "button") => findControl(role, name).click(),
    fillField: (label, text) => findControl("textbox", label).fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
  };
}
