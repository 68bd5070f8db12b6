import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@presentation/theme/theme';
import { SPACING } from '@presentation/theme/tokens';

import { PageSection } from './page-section';

/** A row of buttons above the home indicator. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <PageSection
      style={[styles.footer, { paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.md) }]}
    >
      {children}
    </PageSection>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    flexDirection: 'row',
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
}));
