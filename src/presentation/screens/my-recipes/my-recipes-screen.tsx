import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@presentation/components/base/button';
import { EmptyState } from '@presentation/components/base/empty-state';
import { IconButton } from '@presentation/components/base/icon-button';
import { SegmentedControl } from '@presentation/components/base/segmented-control';
import type { Option } from '@presentation/components/base/selection';
import { TabHeader } from '@presentation/components/layout/headers';
import { PageSection } from '@presentation/components/layout/page-section';
import { Screen } from '@presentation/components/layout/screen';
import { PersonalRecipeList } from '@presentation/components/recipes/personal-recipe-list';
import { useAppState } from '@presentation/hooks/use-app';
import { useLoadSampleData } from '@presentation/hooks/use-load-sample-data';
import { FLOATING_SHADOW, SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

import { CollectionGrid } from './collection-grid';

type Segment = 'all' | 'collections';

const SEGMENT_OPTIONS: readonly Option<Segment>[] = [
  { value: 'all', label: 'All' },
  { value: 'collections', label: 'Collections' },
];

export function MyRecipesScreen(): ReactNode {
  const navigation = useNavigation();
  const { pageMargin } = usePageLayout();
  const hasRecipes = useAppState((state) => state.recipesById.size > 0);
  const loadSampleData = useLoadSampleData();
  const [segment, setSegment] = useState<Segment>('all');
  const openEditor = (): void => navigation.navigate('RecipeEditor', {});

  return (
    <Screen>
      <TabHeader title="My Recipes" />
      <PageSection>
        <SegmentedControl
          label="Show"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={setSegment}
        />
      </PageSection>
      {segment === 'all' ? (
        <PersonalRecipeList
          emptyState={
            <EmptyState
              artwork="noRecipes"
              title="No recipes yet"
              message="Keep your own and your family’s drinks here. They stay on this device."
            >
              <Button label="Create recipe" onPress={openEditor} />
              <Button label="Load sample data" variant="secondary" onPress={loadSampleData} />
            </EmptyState>
          }
        />
      ) : (
        <CollectionGrid />
      )}
      {(hasRecipes || segment === 'collections') && (
        <IconButton
          isLarge
          icon="add"
          label="New recipe"
          variant="primary"
          onPress={openEditor}
          style={[styles.floatingButton, { right: pageMargin }]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingButton: { position: 'absolute', bottom: SPACING.lg, boxShadow: FLOATING_SHADOW },
});
