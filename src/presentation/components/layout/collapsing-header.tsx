import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '@presentation/components/base/text';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';
import { DURATIONS_MS, SPACING } from '@presentation/theme/tokens';

import { BackButton, HeaderBar } from './headers';

interface CollapsingHeaderProps {
  title: string;
  /** Whether the hero image has scrolled out of view. */
  isCollapsed: boolean;
  heroStatusBarStyle: 'light' | 'dark';
  /** The trailing actions. */
  children: ReactNode;
}

/** Buttons that overlay a hero image. A background and `title` fade in while `isCollapsed`. */
export function CollapsingHeader({
  title,
  isCollapsed,
  heroStatusBarStyle,
  children,
}: CollapsingHeaderProps): ReactNode {
  const styles = useStyles();
  const { statusBarStyle } = useTheme();
  const isFocused = useIsFocused();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, { duration: DURATIONS_MS.short }),
  }));

  return (
    <View style={[styles.header, !isCollapsed && styles.floatingHeader]}>
      {isFocused && <StatusBar style={isCollapsed ? statusBarStyle : heroStatusBarStyle} />}
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <HeaderBar>
        <BackButton />
        <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
          <Text variant="heading" numberOfLines={1}>
            {title}
          </Text>
        </Animated.View>
        {children}
      </HeaderBar>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  floatingHeader: { pointerEvents: 'box-none' },
  background: { backgroundColor: colors.background, pointerEvents: 'none' },
  title: { flex: 1, marginLeft: SPACING.xs, pointerEvents: 'none' },
}));
