/** The list without `value` if it has it, and otherwise with it. */
export const toggled = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
