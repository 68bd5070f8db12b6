import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import {
  appendFraction,
  FRACTION_SYMBOLS,
  suggestGlasses,
  suggestIngredientNames,
  suggestTags,
} from '@domain/editor/form-suggestions';
import { appendTags } from '@domain/editor/form-values';
import { Chip } from '@presentation/components/base/chip';
import { HorizontalScroller } from '@presentation/components/layout/horizontal-scroller';
import { PageSection } from '@presentation/components/layout/page-section';
import { useAppState } from '@presentation/hooks/use-app';
import { createThemedStyles } from '@presentation/theme/theme';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import { useRecipeForm, type TextFieldName } from '../use-recipe-form';
import { useFocusTracker } from './focus-tracker';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  onPick: (suggestion: string) => void;
}

function SuggestionChips({ suggestions, onPick }: SuggestionChipsProps): ReactNode {
  const styles = useStyles();
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <PageSection role="toolbar" aria-label="Suggestions" style={styles.bar}>
      <HorizontalScroller>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            variant="secondary"
            onPress={() => onPick(suggestion)}
          />
        ))}
      </HorizontalScroller>
    </PageSection>
  );
}

function InputSuggestions({ name }: { name: TextFieldName }): ReactNode {
  const { control, setValue, setFocus, getFieldState } = useRecipeForm();
  const recipeIndex = useAppState((state) => state.recipeIndex);
  const [text, tags] = useWatch({ control, name: [name, 'tags'] });

  function replaceText(nextText: string, nextInputName: TextFieldName): void {
    setValue(name, nextText, { shouldDirty: true, shouldValidate: getFieldState(name).invalid });
    setFocus(nextInputName);
  }

  function addTag(tag: string): void {
    setValue('tags', appendTags(tags, tag), { shouldDirty: true });
    replaceText('', name);
  }

  if (name === 'glass') {
    return (
      <SuggestionChips
        suggestions={suggestGlasses(text)}
        onPick={(glass) => replaceText(glass, 'prepMinutes')}
      />
    );
  }
  if (name === 'tagText') {
    return <SuggestionChips suggestions={suggestTags(text, tags)} onPick={addTag} />;
  }
  // The input of a row has a name such as "ingredients.0.amount".
  const [, rowIndex, rowFieldName] = name.split('.');
  if (rowFieldName === 'name') {
    return (
      <SuggestionChips
        suggestions={suggestIngredientNames(recipeIndex, text)}
        onPick={(ingredientName) =>
          replaceText(ingredientName, `ingredients.${Number(rowIndex)}.amount`)
        }
      />
    );
  }
  if (rowFieldName === 'amount') {
    return (
      <SuggestionChips
        suggestions={FRACTION_SYMBOLS}
        onPick={(symbol) => replaceText(appendFraction(text, symbol), name)}
      />
    );
  }
  return null;
}

/** The chips above the keyboard: completions, or the fractions that the decimal pad lacks. */
export function SuggestionBar(): ReactNode {
  const { focusedInput, clearFocus } = useFocusTracker();
  const name = useStore(focusedInput, (state) => state.name);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidHide', clearFocus);
    return () => subscription.remove();
  }, [clearFocus]);

  return name !== null && <InputSuggestions key={name} name={name} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    minHeight: SIZES.button,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xs,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
}));
