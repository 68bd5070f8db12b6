import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@presentation/components/base/icon';
import { BrowseScreen } from '@presentation/screens/browse/browse-screen';
import { FavoritesScreen } from '@presentation/screens/favorites/favorites-screen';
import { MyRecipesScreen } from '@presentation/screens/my-recipes/my-recipes-screen';
import { SearchScreen } from '@presentation/screens/search/search-screen';
import { useTheme } from '@presentation/theme/theme';
import { SPACING } from '@presentation/theme/tokens';
import { TEXT_STYLES } from '@presentation/theme/typography';

import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size="lg"
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        // The navigator's default fontWeight would make Android ignore the font family.
        tabBarLabelStyle: [TEXT_STYLES.footnote, { fontWeight: 'normal' }],
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: SPACING.xs,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      }}
    >
      <Tab.Screen
        name="Browse"
        component={BrowseScreen}
        options={createTabOptions('Browse', 'grid-outline', 'grid')}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={createTabOptions('Search', 'search-outline', 'search')}
      />
      <Tab.Screen
        name="MyRecipes"
        component={MyRecipesScreen}
        options={createTabOptions('My Recipes', 'book-outline', 'book')}
      />
      <Tab.Screen
        name="Favorites"
        component={FavoritesScreen}
        options={createTabOptions('Favorites', 'star-outline', 'star')}
      />
    </Tab.Navigator>
  );
}
