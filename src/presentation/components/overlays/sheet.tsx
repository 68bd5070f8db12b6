import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore, type StoreApi } from 'zustand';

import { IconButton } from '@presentation/components/base/icon-button';
import { Text } from '@presentation/components/base/text';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { SCRIM_COLOR } from '@presentation/theme/colors';
import { createThemedStyles } from '@presentation/theme/theme';
import { DURATIONS_MS, RADII, SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

import { useOverlay } from './use-overlay';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.long };

function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: SCRIM_COLOR }]}
    />
  );
}

/** The default background is a screen reader element named "Bottom Sheet". */
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Rendered in a portal, outside the navigation and form contexts of the caller. */
  children: ReactNode;
}

interface SheetContentProps extends SheetProps {
  /** A store instead of a boolean, because the portal stops passing props when Sheet unmounts. */
  isClosingStore: StoreApi<boolean>;
}

function SheetContent({ title, isClosingStore, onClose, children }: SheetContentProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isClosing = useStore(isClosingStore);
  return (
    <View
      collapsable={false}
      // The closing animation moves another row under the second tap of a double tap.
      pointerEvents={isClosing ? 'none' : 'auto'}
      onAccessibilityEscape={onClose}
      style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="subtitle" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { pageMargin } = usePageLayout();
  const modalRef = useRef<BottomSheetModal>(null);
  const [isClosingStore] = useState(() => createStore(() => false));

  useOverlay(onClose);
  useAnnouncement(title);
  useEffect(() => {
    const modal = modalRef.current;
    modal?.present();
    return () => {
      isClosingStore.setState(true);
      modal?.dismiss();
    };
  }, [isClosingStore]);

  function handleDismiss(): void {
    // onDismiss also fires after the closing animation that follows an unmount.
    if (modalRef.current !== null) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default groups the sheet into one element, which hides its controls from VoiceOver.
      accessible={false}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      maxDynamicContentSize={height - insets.top - SPACING.xl}
      onDismiss={handleDismiss}
      style={{ marginHorizontal: pageMargin - SPACING.lg }}
    >
      <BottomSheetScrollView>
        <SheetContent title={title} isClosingStore={isClosingStore} onClose={onClose}>
          {children}
        </SheetContent>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  handle: { width: 36, backgroundColor: colors.outline },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
}));
