import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { translatePassCategory } from '@/components/pass/passCategory';
import { Text } from '@/components/ui/Text';
import { loadCatalogue } from '@/services/i18n/language';
import { renderScreen } from './support/renderApp';

test("the system's text size grows a bold word only as far as it fits", async () => {
  await renderScreen(<Text weight="bold">Einladungscode</Text>);

  expect(screen.getByText('Einladungscode').props.maxFontSizeMultiplier).toBeCloseTo(2.5, 1);
});

test("the system's text size grows running text without a limit", async () => {
  await renderScreen(<Text>Einladungscode</Text>);

  expect(screen.getByText('Einladungscode').props.maxFontSizeMultiplier).toBeUndefined();
});

test("the standard classes in a pass's category are translated", async () => {
  await loadCatalogue('de');

  expect(translatePassCategory(i18next.getFixedT('de'), 'Women, Guest')).toBe('Frauen · Guest');
});
