import { normalizeText } from '@domain/text/normalize-text';

import { MAX_COLLECTION_NAME_LENGTH, type Collection } from './collection';

/** Ignores case, accents and spacing. */
export function findCollectionByName(
  collections: readonly Collection[],
  name: string,
): Collection | undefined {
  const normalizedName = normalizeText(name);
  return collections.find((collection) => normalizeText(collection.name) === normalizedName);
}

/** Returns the message for the name field, or undefined when `name` is valid. */
export function validateCollectionName(
  name: string,
  otherCollections: readonly Collection[],
): string | undefined {
  const trimmedName = name.trim();
  if (trimmedName === '') {
    return 'Give the collection a name.';
  }
  if (trimmedName.length > MAX_COLLECTION_NAME_LENGTH) {
    return `Use ${MAX_COLLECTION_NAME_LENGTH} characters or fewer.`;
  }
  const duplicate = findCollectionByName(otherCollections, name);
  return duplicate && `You already have a collection called “${duplicate.name}”.`;
}
