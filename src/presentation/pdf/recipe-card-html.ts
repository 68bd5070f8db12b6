import escapeHtml from 'escape-html';

import {
  formatIngredientAmount,
  type AmountOptions,
} from '@domain/measurements/format-ingredient-amount';
import { CATEGORY_LABELS } from '@domain/recipes/category';
import { formatLineNote } from '@domain/recipes/format-line-note';
import { isPersonalRecipe, type IngredientLine, type Recipe } from '@domain/recipes/recipe';
import { formatMinutes } from '@domain/text/format-time';
import { CATEGORY_COLORS } from '@presentation/theme/colors';

import { RECIPE_CARD_STYLES } from './recipe-card-styles';

export interface RecipeCardOptions extends Omit<AmountOptions, 'baseServings'> {
  coverDataUri: string;
}

const LONG_NAME_LENGTH = 32;

/** Longer steps would continue in a narrow column on the next page. */
const MAX_COLUMN_STEP_COUNT = 10;
const MAX_COLUMN_TEXT_LENGTH = 900;

function renderHeader({ name, category, tags }: Recipe, coverDataUri: string): string {
  const tagItems = tags.map((tag) => `<li>${escapeHtml(tag)}</li>`);
  const gradient = `linear-gradient(135deg, ${CATEGORY_COLORS[category].gradient.join(', ')})`;
  return `<header>
    <div class="summary">
      <div class="overline"><strong>Brimful</strong> · ${CATEGORY_LABELS[category]}</div>
      <h1 class="${name.length > LONG_NAME_LENGTH ? 'long' : ''}">${escapeHtml(name)}</h1>
      <ul class="tags">${tagItems.join('')}</ul>
    </div>
    <img class="cover" alt="" style="background: ${gradient}" src="${coverDataUri}">
  </header>`;
}

function renderFact(label: string, value: string): string {
  return value === '' ? '' : `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>`;
}

function renderFacts({ prepMinutes, glass, alcoholic }: Recipe, servings: number): string {
  return `<dl class="facts">
    ${renderFact('Servings', String(servings))}
    ${renderFact('Prep', prepMinutes === 0 ? '' : formatMinutes(prepMinutes))}
    ${renderFact('Glass', glass)}
    ${renderFact('Type', alcoholic ? 'Alcoholic' : 'Non-alcoholic')}
  </dl>`;
}

function renderCaption(caption: string | null): string {
  return caption ? `<small>${escapeHtml(caption)}</small>` : '';
}

function renderIngredient(line: IngredientLine, amountOptions: AmountOptions): string {
  const { text, isNumeric, caption } = formatIngredientAmount(line, amountOptions);
  const amount = isNumeric
    ? `<strong>${escapeHtml(text)}</strong>`
    : `<span class="advice">${escapeHtml(text)}</span>`;
  const note = formatLineNote(line);
  return `<li>
    <div class="ingredient-name">${escapeHtml(line.name)}${renderCaption(note)}</div>
    <div class="amount">${amount}${renderCaption(caption)}</div>
  </li>`;
}

function renderParagraph(text: string): string {
  return `<p>${escapeHtml(text)}</p>`;
}

function renderStep(step: string, index: number): string {
  return `<li><span class="step-number">${index + 1}</span>${renderParagraph(step)}</li>`;
}

function renderServingTip(servingTip: string): string {
  return servingTip === ''
    ? ''
    : `<aside class="serving-tip"><h3>Serving suggestion</h3>${renderParagraph(servingTip)}</aside>`;
}

function renderTextSection(title: string, text: string): string {
  return text === '' ? '' : `<section><h2>${title}</h2>${renderParagraph(text)}</section>`;
}

function canUseColumns({ steps }: Recipe): boolean {
  return steps.length <= MAX_COLUMN_STEP_COUNT && steps.join('').length <= MAX_COLUMN_TEXT_LENGTH;
}

/** Returns a self-contained HTML document that prints on A4 and Letter paper. */
export function renderRecipeCardHtml(recipe: Recipe, options: RecipeCardOptions): string {
  const amountOptions = { ...options, baseServings: recipe.servings };
  const ingredientItems = recipe.ingredients.map((line) => renderIngredient(line, amountOptions));
  return `<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(recipe.name)}</title>
    <style>${RECIPE_CARD_STYLES}</style>
  </head>
  <body>
    ${renderHeader(recipe, options.coverDataUri)}
    ${renderFacts(recipe, options.targetServings)}
    <div class="${canUseColumns(recipe) ? 'columns' : ''}">
      <section class="ingredients">
        <h2>Ingredients</h2>
        <ul>${ingredientItems.join('')}</ul>
      </section>
      <section class="method">
        <h2>Steps</h2>
        <ol>${recipe.steps.map(renderStep).join('')}</ol>
        ${renderServingTip(recipe.servingTip)}
      </section>
    </div>
    ${renderTextSection('Notes', isPersonalRecipe(recipe) ? recipe.notes : '')}
    ${renderTextSection('Good to know', recipe.info)}
  </body>
</html>`;
}
