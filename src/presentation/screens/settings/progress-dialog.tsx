import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@presentation/components/base/button';
import { ProgressBar } from '@presentation/components/base/progress-bar';
import { Text } from '@presentation/components/base/text';
import { KeepScreenAwake } from '@presentation/components/layout/keep-screen-awake';
import { Dialog } from '@presentation/components/overlays/dialog';
import { SPACING } from '@presentation/theme/tokens';

import type { Progress } from './use-progress-task';

export function ProgressDialog({ title, fraction, cancelTask }: Progress): ReactNode {
  return (
    <>
      <KeepScreenAwake />
      <Dialog title={title} message="Keep Brimful open until this is done." onClose={cancelTask}>
        <View style={styles.progress}>
          <ProgressBar label={title} fraction={fraction} />
          <Text variant="amount" color="primary">
            {Math.round(fraction * 100)}%
          </Text>
        </View>
        <Button label="Cancel" variant="secondary" onPress={cancelTask} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
