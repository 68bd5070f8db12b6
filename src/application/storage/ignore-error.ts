/** The rejection handler of a step whose failure loses no data, such as freeing disk space. */
export function ignoreError(): void {}
