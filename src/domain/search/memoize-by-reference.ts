/** Caches the result of `compute` for as long as its immutable argument is referenced. */
export function memoizeByReference<Input extends object, Output extends object>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input) => {
    let output = outputs.get(input);
    if (!output) {
      output = compute(input);
      outputs.set(input, output);
    }
    return output;
  };
}
