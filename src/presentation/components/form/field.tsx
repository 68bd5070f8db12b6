import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@presentation/components/base/icon';
import { Text } from '@presentation/components/base/text';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { SPACING } from '@presentation/theme/tokens';

interface FieldMessageProps {
  message: string | undefined;
  severity?: 'error' | 'warning';
}

export function FieldMessage({ message, severity = 'error' }: FieldMessageProps): ReactNode {
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  const isError = severity === 'error';
  return (
    <View accessible role="alert" aria-label={message} style={styles.message}>
      <Icon
        name={isError ? 'alert-circle' : 'warning'}
        size="sm"
        color={isError ? 'error' : 'favorite'}
      />
      <Text
        variant="captionStrong"
        color={isError ? 'error' : 'textSecondary'}
        style={styles.messageText}
      >
        {message}
      </Text>
    </View>
  );
}

interface FieldProps {
  label: string;
  errorMessage?: string | undefined;
  style?: StyleProp<ViewStyle>;
  /** The control, which carries its own accessibility label. */
  children: ReactNode;
}

export function Field({ label, errorMessage, style, children }: FieldProps): ReactNode {
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldMessage message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  messageText: { flex: 1 },
});
