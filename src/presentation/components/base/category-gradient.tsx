import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import type { CategoryId } from '@domain/recipes/category';
import { CATEGORY_COLORS } from '@presentation/theme/colors';

interface CategoryGradientProps extends ViewProps {
  category: CategoryId;
}

export function CategoryGradient({ category, ...props }: CategoryGradientProps): ReactNode {
  return (
    <LinearGradient
      colors={CATEGORY_COLORS[category].gradient}
      start={[0, 0]}
      end={[1, 1]}
      {...props}
    />
  );
}
