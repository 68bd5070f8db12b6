import { StyleSheet } from 'react-native';

import { SPACING } from '@presentation/theme/tokens';

export const fieldLayout = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  // Two fields share a row until large text makes them wrap.
  half: { flexGrow: 1, minWidth: '48%' },
});
