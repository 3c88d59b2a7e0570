import { fireEventAsync, screen } from "@testing-library/react-native";

/** Waits until the control is shown and enabled, then taps it. */
export async function pressControl(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name, disabled: false });
  await fireEventAsync.press(control);
}

/** Waits for the field with `label`, then replaces its text. */
export async function fillField(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
