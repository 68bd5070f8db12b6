import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { recordSearch } from '@application/settings/record-search';
import { ignoreError } from '@application/storage/ignore-error';
import {
  addChips,
  isBlankText,
  isEmptyQuery,
  setQueryText,
  type SearchInput,
  type SearchMode,
} from '@domain/search/search-query';
import { SegmentedControl } from '@presentation/components/base/segmented-control';
import type { Option } from '@presentation/components/base/selection';
import { SearchField } from '@presentation/components/form/search-field';
import { TabHeader } from '@presentation/components/layout/headers';
import { PageSection } from '@presentation/components/layout/page-section';
import { Screen } from '@presentation/components/layout/screen';
import { RecipeFilterChips } from '@presentation/components/recipes/recipe-filter-chips';
import { useApp } from '@presentation/hooks/use-app';
import type { TabParamList } from '@presentation/navigation/routes';

import { IngredientChips } from './ingredient-chips';
import { SearchResults } from './search-results';
import { SearchStart } from './search-start';
import { EMPTY_QUERY, useSearchQuery } from './use-search-query';

const MODE_OPTIONS: readonly Option<SearchMode>[] = [
  { value: 'name', label: 'Name' },
  { value: 'ingredient', label: 'Ingredient' },
];

function getPlaceholder({ mode, chips }: SearchInput): string {
  if (mode === 'name') {
    return 'Search drinks';
  }
  return chips.length === 0 ? 'Add an ingredient' : 'Add another ingredient';
}

export function SearchScreen({
  route: { params },
}: BottomTabScreenProps<TabParamList, 'Search'>): ReactNode {
  const app = useApp();
  const { query, appliedQuery, typeText, updateQuery } = useSearchQuery();

  const searchIngredient = useEffectEvent((name: string) =>
    updateQuery({ ...EMPTY_QUERY, mode: 'ingredient', chips: [name] }),
  );
  useEffect(() => {
    if (params) {
      searchIngredient(params.ingredientName);
    }
  }, [params]);

  function saveRecentSearch(input: SearchInput): void {
    // The user did not ask to save anything, so a failure is not reported.
    recordSearch(app, input).catch(ignoreError);
  }

  function submitSearch(input: SearchInput): void {
    Keyboard.dismiss();
    updateQuery(input);
    saveRecentSearch(input);
  }

  function handleReturnKey(): void {
    if (query.mode === 'name' || isBlankText(query.text)) {
      submitSearch(query);
    } else {
      updateQuery({ text: '', chips: addChips(query.chips, query.text) });
      saveRecentSearch(query);
    }
  }

  return (
    <Screen hasTextInput>
      <TabHeader title="Search" />
      <PageSection style={{ paddingBottom: 0 }}>
        <SegmentedControl
          label="Search by"
          options={MODE_OPTIONS}
          value={query.mode}
          onChange={(mode) => updateQuery(setQueryText({ ...query, mode }, query.text))}
        />
        <SearchField
          placeholder={getPlaceholder(query)}
          value={query.text}
          submitBehavior="submit"
          onChangeText={typeText}
          onSubmitEditing={handleReturnKey}
        />
        <View>
          {query.mode === 'ingredient' && (
            <IngredientChips
              chips={query.chips}
              appliedQuery={appliedQuery}
              onChange={updateQuery}
            />
          )}
          <RecipeFilterChips
            filters={query.filters}
            onChange={(filters) => updateQuery({ filters })}
          />
        </View>
      </PageSection>
      {isEmptyQuery(appliedQuery) ? (
        <SearchStart mode={query.mode} onSearch={submitSearch} />
      ) : (
        <SearchResults
          query={appliedQuery}
          onQueryChange={updateQuery}
          onOpenResult={() => saveRecentSearch(appliedQuery)}
        />
      )}
    </Screen>
  );
}
