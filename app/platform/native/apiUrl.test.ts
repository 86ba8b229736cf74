import { assertHttpsUrl } from './apiUrl';

it('accepts an https URL', () => {
  expect(() => assertHttpsUrl('https://api.test')).not.toThrow();
});

it('names the setting when the URL uses http', () => {
  expect(() => assertHttpsUrl('http://api.test')).toThrow('FIXFOLIO_API_URL');
});
