/** Caches `calculate` per argument object. Journal values are immutable, so a reference identifies the content. */
export function memoizeByReference<Input extends object, Output extends object>(
  calculate: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    const output = cache.get(input) ?? calculate(input);
    cache.set(input, output);
    return output;
  };
}
