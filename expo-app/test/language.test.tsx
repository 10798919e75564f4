import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { LANGUAGES } from '@loadcall/shared/constants/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { I18nManager } from 'react-native';
import { LanguageSelect } from '@/components/settings/LanguageSelect';
import { applyLanguageSetting, matchLanguage } from '@/services/i18n/language';
import { useSettingsStore } from '@/store/settingsStore';
import { createFormatter } from '@/utils/text/format';
import { buildCompetition } from './support/records';
import { advanceTime, renderScreen } from './support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), reloadAppAsync: jest.fn() }));

function setDevice({ languageTag, isRtl }: { languageTag: string; isRtl: boolean }) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag }] as never);
  I18nManager.isRTL = isRtl;
}

beforeEach(() => {
  jest.spyOn(I18nManager, 'allowRTL');
  jest.spyOn(I18nManager, 'forceRTL');
  setDevice({ languageTag: 'en-GB', isRtl: false });
});

afterEach(() => {
  jest.clearAllMocks();
});

test.each([
  [['pt-BR'], 'pt'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['in-ID'], 'id'],
  [['fi-FI', 'sv-FI', 'en-US'], 'sv'],
  [['ja-JP'], 'en'],
])('device languages %j select %s', (languageTags, expectedLanguage) => {
  expect(matchLanguage(languageTags)).toBe(expectedLanguage);
});

test('the plural polyfill provides the six Arabic forms', () => {
  const pluralRules = new Intl.PluralRules('ar');

  expect(Intl.PluralRules).toHaveProperty('polyfilled', true);
  expect([0, 1, 2, 3, 11, 100].map((count) => pluralRules.select(count))).toEqual([
    'zero',
    'one',
    'two',
    'few',
    'many',
    'other',
  ]);
});

test.each(LANGUAGES)('i18next has the plural rules of %s', (language) => {
  const { locale } = i18next.services.pluralResolver.getRule(language).resolvedOptions();

  expect(locale).toBe(language.split('-')[0]);
});

describe('layout direction', () => {
  test('selecting Arabic stores the setting and reloads right to left', async () => {
    await renderScreen(<LanguageSelect />);

    fireEvent.press(screen.getByRole('button', { name: 'Language, Device language' }));
    fireEvent.press(screen.getByText('العربية'));
    await advanceTime(0);

    expect(await AsyncStorage.getItem('loadcall.settings')).toContain('"language":"ar"');
    expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('a reload that did not change the direction is not repeated', async () => {
    useSettingsStore.setState({ language: 'ar' });

    await applyLanguageSetting();
    await applyLanguageSetting();

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('an Arabic device starts in Arabic without a reload', async () => {
    setDevice({ languageTag: 'ar-QA', isRtl: true });

    await applyLanguageSetting();

    expect(i18next.language).toBe('ar');
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  test('English on an Arabic device disallows right to left', async () => {
    setDevice({ languageTag: 'ar-QA', isRtl: true });
    useSettingsStore.setState({ language: 'en' });

    await applyLanguageSetting();

    expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(false);
    expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(false);
  });
});

describe('formats', () => {
  const { zone } = buildCompetition();

  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2026-05-14T08:41Z') });
    return applyLanguageSetting();
  });

  test.each([
    ['en', '2026-05-12T07:00Z', '2026-05-17T16:00Z', '12–17 May'],
    ['en', '2026-05-11T22:00Z', '2026-05-12T22:00Z', '12 May'],
    ['en', '2026-05-30T07:00Z', '2026-06-02T16:00Z', '30 May – 2 Jun'],
    ['en', '2025-05-12T07:00Z', '2025-05-17T16:00Z', '12–17 May 2025'],
    ['ar', '2026-05-12T07:00Z', '2026-05-17T16:00Z', '12–17 مايو'],
    ['zh-Hans', '2028-05-02T07:00Z', '2028-05-05T16:00Z', '2028年5月2–5日'],
    ['de', '2026-05-12T07:00Z', '2026-05-17T16:00Z', '12.–17. Mai'],
    ['ko', '2026-05-12T07:00Z', '2026-05-17T16:00Z', '5월 12–17일'],
    ['zh-Hans', '2026-05-12T07:00Z', '2026-05-17T16:00Z', '5月12–17日'],
  ])('in %s, %s to %s is %s at the venue', (language, startsAt, endsAt, expectedText) => {
    expect(createFormatter(language, i18next.t).formatDateRange({ startsAt, endsAt }, zone)).toBe(
      expectedText,
    );
  });

  test('Arabic has Latin numerals on an engine that ignores the numbering system', () => {
    const arabicFormat = new Intl.NumberFormat('ar-u-nu-arab');
    const createFormat = jest.spyOn(Intl, 'NumberFormat').mockReturnValue(arabicFormat);

    const text = createFormatter('ar', i18next.t).formatNumber(1234.5);
    createFormat.mockRestore();

    expect(text).toBe('1,234.5');
  });

  test('a timestamp shows its date only when that is not today at the venue', () => {
    const { formatTimestamp } = createFormatter('en', i18next.t);

    expect(formatTimestamp('2026-05-13T22:05Z', zone)).toBe('00:05');
    expect(formatTimestamp('2026-05-13T21:55Z', zone)).toBe('13 May, 23:55');
  });
});
