import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}

/** A menu in a sheet. It closes when an action is chosen. */
export function ActionSheet({
  title,
  actions,
  onClose,
}: {
  title: string;
  actions: SheetAction[];
  onClose(): void;
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="gap-1">
        {actions.map(({ onPress, ...action }) => (
          <ListRow
            key={action.label}
            {...action}
            hasChevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
