/** Lists overflowing text, unlabeled controls and small touch targets. Runs inside the page. */
export function findLayoutProblems(): string[] {
  const MIN_TARGET_SIZE = 43.5;
  const CONTROLS =
    'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

  function listExposedElements(selector: string): Element[] {
    return [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && element.closest('[aria-hidden=true]') === null,
    );
  }

  function isInHorizontalScroller(element: Element | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement))
    );
  }

  function getLabel(element: Element): string {
    return element.ariaLabel ?? element.textContent;
  }

  const problems: string[] = [];
  for (const element of listExposedElements(`${CONTROLS}, [dir=auto]`)) {
    const { left, right } = element.getBoundingClientRect();
    if (
      (left < -1 || right > window.innerWidth + 1) &&
      !isInHorizontalScroller(element.parentElement)
    ) {
      problems.push(`Horizontal overflow: ${getLabel(element)}`);
    }
  }
  for (const control of listExposedElements(CONTROLS)) {
    const { width, height } = control.getBoundingClientRect();
    if (getLabel(control) === '') {
      problems.push(`Control without a label: ${control.outerHTML}`);
    }
    if (Math.min(width, height) < MIN_TARGET_SIZE) {
      problems.push(`Touch target of ${width} x ${height}: ${getLabel(control)}`);
    }
  }
  return problems;
}
