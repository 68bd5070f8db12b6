import type { SearchInput } from '@domain/search/search-query';

export function formatSearchInput({ mode, text, chips }: SearchInput): string {
  return mode === 'name' ? text : chips.join(' + ');
}
