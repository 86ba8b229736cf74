import {
  ApiError,
  AppError,
  getErrorMessage,
  isTransientError,
} from './errors';

it.each([
  [
    new AppError('postcode_not_found', 'known code'),
    'We don’t know that postcode.',
  ],
  [
    new AppError('internal_error', 'aliased code'),
    'Something went wrong on our side. Please try again.',
  ],
  [
    new AppError('added_later', 'unknown code'),
    'Something went wrong. Please try again.',
  ],
  [new TypeError('no code'), 'Something went wrong. Please try again.'],
])('translates %s', (error, expected) => {
  expect(getErrorMessage(error)).toBe(expected);
});

it.each([
  [undefined, true],
  [429, true],
  [503, true],
  [404, false],
])('reports whether status %s is transient', (status, expected) => {
  const error = new ApiError({ code: 'code', message: 'message', status });

  expect(isTransientError(error)).toBe(expected);
});
