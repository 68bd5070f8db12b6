import type { AppContext } from '@application/app-context';
import { addRecentSearch } from '@domain/search/recent-searches';
import { isEmptyInput, type SearchInput } from '@domain/search/search-query';

export async function recordSearch(app: AppContext, input: SearchInput): Promise<void> {
  if (!isEmptyInput(input)) {
    await app.commitChange(({ settings }) => ({
      settings: { ...settings, recentSearches: addRecentSearch(settings.recentSearches, input) },
    }));
  }
}
