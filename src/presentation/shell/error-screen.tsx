import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@presentation/components/base/button';
import { EmptyState } from '@presentation/components/base/empty-state';
import { PageScrollView } from '@presentation/components/layout/page-scroll-view';
import { Screen } from '@presentation/components/layout/screen';
import type { ErrorText } from '@presentation/error-messages';

interface ErrorScreenProps extends ErrorText {
  onRetry: () => void;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactNode {
  return (
    <Screen>
      <PageScrollView contentContainerStyle={styles.content}>
        <EmptyState artwork="error" title={title} message={message}>
          <Button label="Retry" icon="refresh" onPress={() => onRetry()} />
        </EmptyState>
      </PageScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
