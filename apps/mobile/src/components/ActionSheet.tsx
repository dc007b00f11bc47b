import type { LucideIcon } from 'lucide-react-native';
import { Fragment, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Divider } from './Divider';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  description?: string;
  isDestructive?: boolean;
  /** Called after the sheet is fully dismissed, so it may present a picker or another sheet. */
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'title'> {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const selectedAction = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction): void {
    selectedAction.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction(): void {
    const action = selectedAction.current;
    selectedAction.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onClosed={runSelectedAction}>
      <View>
        {actions.map((action, index) => (
          <Fragment key={action.label}>
            {index > 0 && <Divider />}
            <ListRow {...action} hasChevron={false} onPress={() => selectAction(action)} />
          </Fragment>
        ))}
      </View>
      <Button label="Cancel" variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
