import { i18n } from './i18n';

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const texts = [1, 2].map((count) => i18n.t('duration.spokenMinutes', { count }));

  expect(texts).toEqual(['1 minute', '2 minutes']);
});

test('an interpolated value stays text', () => {
  const address = 'a & <b> $t(appName) {{week}}';

  expect(i18n.t('linkFailed', { address })).toBe(`This phone could not open ${address}`);
});
