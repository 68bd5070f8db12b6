import type { ReactNode } from 'react';

import { updateSettings } from '@application/settings/update-settings';
import { decodeRecentSearch } from '@domain/search/recent-searches';
import type { SearchInput, SearchMode } from '@domain/search/search-query';
import { CardList } from '@presentation/components/base/card';
import { MenuRow } from '@presentation/components/base/menu-row';
import { SectionHeader } from '@presentation/components/base/section-header';
import { PageScrollView } from '@presentation/components/layout/page-scroll-view';
import { showSaveError } from '@presentation/components/overlays/toast';
import { useApp, useAppState } from '@presentation/hooks/use-app';

import { formatSearchInput } from './format-search-input';
import { SearchIdeas } from './search-ideas';

interface SearchStartProps {
  mode: SearchMode;
  onSearch: (input: SearchInput) => void;
}

/** What the screen shows for an empty query. */
export function SearchStart({ mode, onSearch }: SearchStartProps): ReactNode {
  const app = useApp();
  const recentSearches = useAppState((state) => state.settings.recentSearches);
  const hasLibrary = useAppState((state) => state.library !== null);
  return (
    <PageScrollView>
      {recentSearches.length > 0 && (
        <>
          <SectionHeader
            title="Recent searches"
            action={{
              label: 'Clear',
              onPress: () => updateSettings(app, { recentSearches: [] }).catch(showSaveError),
            }}
          />
          <CardList>
            {recentSearches.map((recentSearch) => {
              const input = decodeRecentSearch(recentSearch);
              return (
                <MenuRow
                  key={recentSearch}
                  icon={input.mode === 'name' ? 'time-outline' : 'leaf-outline'}
                  title={formatSearchInput(input)}
                  onPress={() => onSearch(input)}
                />
              );
            })}
          </CardList>
        </>
      )}
      {hasLibrary && <SearchIdeas mode={mode} onSearch={onSearch} />}
    </PageScrollView>
  );
}
