import type { ReactNode } from 'react';

import { CardList } from '@presentation/components/base/card';
import type { IconName } from '@presentation/components/base/icon';
import { MenuRow } from '@presentation/components/base/menu-row';

import { Sheet } from './sheet';

export interface SheetAction {
  icon: IconName;
  title: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  /** Also called before the chosen action. */
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <CardList>
        {actions.map((action) => (
          <MenuRow
            key={action.title}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
