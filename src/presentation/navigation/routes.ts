import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RecipePrefill } from '@domain/editor/form-values';
import type { CategoryId } from '@domain/recipes/category';

export type TabParamList = {
  Browse: undefined;
  Search: { ingredientName: string } | undefined;
  MyRecipes: undefined;
  Favorites: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  CategoryList: { category: CategoryId };
  RecipeDetail: { recipeId: string };
  PhotoViewer: { recipeId: string; photoIndex: number };
  StepMode: { recipeId: string; servings: number };
  RecipeEditor: RecipePrefill & { recipeId?: string; shouldResumeDraft?: boolean };
  Collection: { collectionId: string };
  CollectionRecipePicker: { collectionId: string };
  Pantry: undefined;
  ShoppingList: undefined;
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
