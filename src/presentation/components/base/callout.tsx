import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface CalloutProps {
  icon: IconName;
  title: string;
  /** An empty string hides the callout. */
  text: string;
}

export function Callout({ icon, title, text }: CalloutProps): ReactNode {
  const styles = useStyles();
  if (text.trim() === '') {
    return null;
  }
  return (
    <View style={styles.callout}>
      <View style={styles.header}>
        <Icon name={icon} color="primary" />
        <Text role="heading" variant="bodyStrong" color="primary" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text selectable>{text}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  callout: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryContainer,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
}));
