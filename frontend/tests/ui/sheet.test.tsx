import "@/locales/i18n";

import { renderAsync, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { Sheet } from "@/components/ui/Sheet";
import { SheetHost } from "@/components/ui/SheetHost";

function StackedSheets({ isUpperOpen }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <SheetHost>
        <Sheet isOpen title="Lower" onClose={jest.fn()} />
        <Sheet isOpen={isUpperOpen} title="Upper" onClose={jest.fn()} />
      </SheetHost>
    </SafeAreaInsetsContext>
  );
}

it("exposes only the topmost sheet to screen readers", async () => {
  await renderAsync(<StackedSheets isUpperOpen />);

  expect(await screen.findByRole("header")).toHaveTextContent("Upper");
});

it("exposes the lower sheet again when the upper one closes", async () => {
  await renderAsync(<StackedSheets isUpperOpen />);

  await screen.rerenderAsync(<StackedSheets isUpperOpen={false} />);

  expect(await screen.findByRole("header")).toHaveTextContent("Lower");
});
