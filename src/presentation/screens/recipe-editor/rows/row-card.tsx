import type { ReactNode } from 'react';
import { AccessibilityInfo, View, type AccessibilityActionEvent } from 'react-native';

import { Card } from '@presentation/components/base/card';
import { IconButton } from '@presentation/components/base/icon-button';
import { createThemedStyles } from '@presentation/theme/theme';
import { FLOATING_SHADOW, SPACING } from '@presentation/theme/tokens';

import type { DragState } from './reorderable-list';
import { FieldAnchor } from '../focus/field-anchor';

/** Lets a scroll that starts on the handle cancel the drag before it begins. */
const DRAG_DELAY_MS = 120;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export interface RowProps extends DragState {
  rowIndex: number;
  shouldAutoFocus: boolean;
  /** Returns the actual offset, which is 0 at either end of the section. */
  onMove: (offset: number) => number;
  onRemove: () => void;
  /** Focuses the next row, which is created when there is none. */
  onNext: () => void;
}

interface RowCardProps extends RowProps {
  noun: 'ingredient' | 'step';
  children: ReactNode;
}

export function RowCard({
  noun,
  rowIndex,
  startDrag,
  isDragging,
  onMove,
  onRemove,
  children,
}: RowCardProps): ReactNode {
  const styles = useStyles();
  const rowName = `${noun} ${rowIndex + 1}`;

  function handleMoveAction(event: AccessibilityActionEvent): void {
    const offset = onMove(event.nativeEvent.actionName === 'moveUp' ? -1 : 1);
    AccessibilityInfo.announceForAccessibility(`Now ${noun} ${rowIndex + offset + 1}`);
  }

  return (
    <FieldAnchor name={`${noun}s.${rowIndex}`} style={styles.anchor}>
      <Card style={[styles.card, isDragging && styles.draggedCard]}>
        <IconButton
          icon="reorder-two-outline"
          label={`Reorder ${rowName}`}
          variant="plain"
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={handleMoveAction}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={startDrag}
        />
        <View style={styles.inputs}>{children}</View>
        <IconButton icon="close" label={`Remove ${rowName}`} variant="plain" onPress={onRemove} />
      </Card>
    </FieldAnchor>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { paddingBottom: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: SPACING.sm },
  draggedCard: { borderColor: colors.primary, boxShadow: FLOATING_SHADOW },
  inputs: { flex: 1, gap: SPACING.xs },
}));
