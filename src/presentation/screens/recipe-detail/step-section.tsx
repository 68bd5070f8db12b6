import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@presentation/components/base/section-header';
import { Text } from '@presentation/components/base/text';
import { createThemedStyles } from '@presentation/theme/theme';
import { ICON_SIZES, RADII, SPACING } from '@presentation/theme/tokens';

export function StepSection({ steps }: { steps: readonly string[] }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <SectionHeader title="Steps" count={steps.length} />
      {steps.map((step, stepIndex) => (
        <View key={stepIndex} accessible style={styles.step}>
          <View style={styles.badge}>
            <Text variant="captionStrong" color="primary">
              {stepIndex + 1}
            </Text>
          </View>
          <Text variant="bodyLarge" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    marginBottom: SPACING.lg,
  },
  badge: {
    minWidth: ICON_SIZES.xl,
    minHeight: ICON_SIZES.xl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1, marginTop: 2 },
}));
