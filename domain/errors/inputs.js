/** What can be wrong with one input. A schema's own rule names its entry through `problem()`. */
export const INPUT_PROBLEMS = {
  required: 'Fill this in.',
  invalid: 'This is not valid.',
  too_long: 'Use at most {{maximum}} characters.',
  too_many: 'The limit is {{maximum}} entries.',
  too_few: 'Add at least {{minimum}}.',
  too_big: 'Enter {{maximum}} or less.',
  too_small: 'Enter {{minimum}} or more.',
  number: 'Enter a number.',
  unclear_number: 'This could mean thousands or decimals. Type it without the mark, or with fewer decimals.',
  too_precise: 'This has more decimals than the currency has.',
  whole_number: 'Enter a whole number.',
  unchosen: 'Choose one.',
  choice: 'Choose one of: {{choices}}.',
  email: 'Enter an e-mail address, such as name@company.com.',
  email_in_list: '“{{text}}” is not an e-mail address.',
  roles: 'Choose at least one role.',
  day: 'Enter a date as YYYY-MM-DD.',
  month: 'Enter a month as YYYY-MM.',
  period_order: 'The period must not end before it starts.',
  period_length: 'A period is at most {{maximum}} months.',
  time_zone: 'Choose a time zone, such as Europe/Warsaw.',
  currency: 'Choose a currency, such as EUR.',
  barcode: 'A barcode is up to 14 digits.',
  check_digit: 'The last digit does not fit the others. Compare it with the pack.',
  product_twice: 'List each product once.',
  outlet_twice: 'List each outlet once.',
};

/** Options for a zod `refine` whose failure is this entry of the list above. */
export const problem = (code, details = {}, path = undefined) => ({ params: { code, details }, path });

function describeType({ input, expected }) {
  if (input === undefined || input === null) return 'required';
  return { int: 'whole_number', number: 'number' }[expected] ?? 'invalid';
}

/** Turns a zod issue into `{code, details}` for the list above. */
export function describeIssue(issue) {
  const { minimum, maximum, origin } = issue;
  switch (issue.code) {
    case 'custom':
      return issue.params ?? { code: 'invalid' };
    case 'invalid_type':
      return { code: describeType(issue) };
    case 'too_big':
      return { code: { string: 'too_long', array: 'too_many' }[origin] ?? 'too_big', details: { maximum } };
    case 'too_small':
      return { code: { string: 'required', array: 'too_few' }[origin] ?? 'too_small', details: { minimum } };
    case 'invalid_value':
      return issue.input ? { code: 'choice', details: { choices: issue.values.join(', ') } } : { code: 'unchosen' };
    case 'invalid_format':
      return { code: { email: 'email', date: 'day' }[issue.format] ?? 'invalid' };
    default:
      return { code: 'invalid' };
  }
}
