import { parseApiUrl } from '../../utils/parseApiUrl';

test.each(['http://tenlo.example.com', 'tenlo.example.com', '', undefined])(
  'refuses the API URL %p',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
  },
);

test('drops a trailing slash from the API URL', () => {
  expect(parseApiUrl('https://tenlo.example.com/')).toBe('https://tenlo.example.com');
});
