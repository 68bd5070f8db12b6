import type { FieldProblem } from './problem';
import type { RecipeSource } from './read-recipe-sources';

interface TextField {
  field: string;
  text: string;
}

const MIN_STEP_COUNT = 3;
const MAX_STEP_COUNT = 7;

const AMOUNT_PATTERN =
  /[\d./]*[\d¼½¾⅓⅔⅛] ?(ml|cl|g|kg|(fl )?oz|tsp|tbsp|(cup|gram|ounce|teaspoon|tablespoon|milliliter|liter)s?)\b/i;

export function checkText(recipe: RecipeSource): FieldProblem[] {
  const instructions = [
    ...recipe.steps.map((text, index) => ({ field: `steps[${index}]`, text })),
    ...recipe.ingredients.map(({ note }, index) => ({
      field: `ingredients[${index}].note`,
      text: note,
    })),
  ];
  const descriptions = [
    { field: 'servingTip', text: recipe.servingTip },
    { field: 'info', text: recipe.info },
  ];
  return [
    ...checkStepCount(recipe.steps.length),
    ...instructions.flatMap(checkAmounts),
    ...[...instructions, ...descriptions].flatMap(checkTemperatures),
  ];
}

function checkStepCount(stepCount: number): FieldProblem[] {
  if (stepCount >= MIN_STEP_COUNT && stepCount <= MAX_STEP_COUNT) {
    return [];
  }
  const message = `expected ${MIN_STEP_COUNT} to ${MAX_STEP_COUNT} steps, received ${stepCount}`;
  return [{ field: 'steps', message }];
}

function checkAmounts({ field, text }: TextField): FieldProblem[] {
  const match = AMOUNT_PATTERN.exec(text);
  if (match === null) {
    return [];
  }
  return [{ field, message: `contains the amount "${match[0]}", which does not scale` }];
}

function checkTemperatures({ field, text }: TextField): FieldProblem[] {
  const celsiusCount = text.match(/\d ?(°|degrees )?C(elsius)?\b/g)?.length ?? 0;
  const fahrenheitCount = text.match(/\d ?(°|degrees )?F(ahrenheit)?\b/g)?.length ?? 0;
  if (celsiusCount === fahrenheitCount) {
    return [];
  }
  return [{ field, message: 'must give each temperature in both °C and °F' }];
}
