import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AboutScreen } from '@presentation/screens/about/about-screen';
import { CategoryListScreen } from '@presentation/screens/category-list/category-list-screen';
import { CollectionScreen } from '@presentation/screens/collection/collection-screen';
import { CollectionRecipePickerScreen } from '@presentation/screens/collection-recipe-picker/collection-recipe-picker-screen';
import { PantryScreen } from '@presentation/screens/pantry/pantry-screen';
import { PhotoViewerScreen } from '@presentation/screens/photo-viewer/photo-viewer-screen';
import { RecipeDetailScreen } from '@presentation/screens/recipe-detail/recipe-detail-screen';
import { RecipeEditorScreen } from '@presentation/screens/recipe-editor/recipe-editor-screen';
import { SettingsScreen } from '@presentation/screens/settings/settings-screen';
import { ShoppingListScreen } from '@presentation/screens/shopping-list/shopping-list-screen';
import { StepModeScreen } from '@presentation/screens/step-mode/step-mode-screen';
import { LaunchDialogs } from '@presentation/shell/launch-dialogs';
import { useTheme } from '@presentation/theme/theme';

import type { StackParamList } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  // No screen is presented as a native modal, because iOS draws sheets and toasts behind one.
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CategoryList" component={CategoryListScreen} />
        <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen
          name="StepMode"
          component={StepModeScreen}
          // A horizontal swipe turns the page here, so it must not also leave the screen.
          options={{
            gestureEnabled: false,
            animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          }}
        />
        <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
        <Stack.Screen name="Collection" component={CollectionScreen} />
        <Stack.Screen name="CollectionRecipePicker" component={CollectionRecipePickerScreen} />
        <Stack.Screen name="Pantry" component={PantryScreen} />
        <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <LaunchDialogs />
    </NavigationContainer>
  );
}
