import type { OptionValue } from "./option";
import { OptionList, type OptionListProps } from "./OptionList";
import { Sheet, type SheetProps } from "./Sheet";

type OptionSheetProps<Value extends OptionValue> = OptionListProps<Value> &
  Omit<SheetProps, "children">;

export function OptionSheet<Value extends OptionValue>({
  isOpen,
  onClose,
  title,
  onChange,
  ...listProps
}: OptionSheetProps<Value>) {
  function selectValue(value: Value) {
    onClose();
    onChange(value);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <OptionList onChange={selectValue} {...listProps} />
    </Sheet>
  );
}
