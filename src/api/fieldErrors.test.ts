import { createFormControl } from 'react-hook-form';

import { ApiError } from './errors';
import { applyFieldErrors } from './fieldErrors';

function createValidationError(fieldErrors: Record<string, string>): ApiError {
  return new ApiError(400, { code: 'invalid_input', message: 'Invalid', fieldErrors });
}

it('puts a field error on the matching field', () => {
  const form = createFormControl({ defaultValues: { email: '' } });

  applyFieldErrors(createValidationError({ email: 'This email is taken.' }), form);

  expect(form.getFieldState('email').error?.message).toBe('This email is taken.');
});

it('returns false when the form has none of the named fields', () => {
  const form = createFormControl({ defaultValues: { email: '' } });

  expect(applyFieldErrors(createValidationError({ timezone: 'Unknown' }), form)).toBe(false);
});
