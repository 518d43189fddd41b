/** lodash's `memoize` takes five times as long per call without a JIT. */
export function memoizeConversion<Input, Output>(
  convertInput: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new Map<Input, Output>();
  return input => {
    let output = outputs.get(input);
    if (output === undefined) {
      output = convertInput(input);
      outputs.set(input, output);
    }
    return output;
  };
}
