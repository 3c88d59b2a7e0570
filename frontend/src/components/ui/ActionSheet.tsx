import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet, type SheetProps } from "./Sheet";

interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  tone?: "danger";
}

interface ActionSheetProps extends Omit<SheetProps, "children"> {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {actions.map(({ label, description, onPress, ...rowProps }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={description}
          accessibilityLabel={label}
          hasChevron={false}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
