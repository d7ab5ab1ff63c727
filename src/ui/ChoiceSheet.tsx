import { View } from 'react-native';
import type { Choices } from './Chip';
import { Sheet, type Anchor } from './Sheet';
import { SheetRow } from './SheetRow';

interface Props<Value> extends Choices<Value> {
  title: string;
  anchor?: Anchor;
  onClose(): void;
}

/** Closes on the choice of one. */
export function ChoiceSheet<Value>({ choices, chosen, onChoose, ...sheet }: Props<Value>) {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {choices.map(({ value, label }) => (
          <SheetRow
            key={label}
            label={label}
            checked={value === chosen}
            onPress={() => {
              sheet.onClose();
              onChoose(value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
