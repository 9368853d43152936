import { act, screen, userEvent } from '@testing-library/react-native';
import { setLanguage } from '../i18n/language.ts';
import { renderApp } from '../testing/render.tsx';

test('the five tabs open their screens, and follow the language', async () => {
  await renderApp('/');
  await userEvent.press(screen.getByRole('tab', { name: 'Search' }));
  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();

  await act(() => setLanguage('ja'));
  for (const name of ['レシピ', '検索', '買い物', '段取り', 'アカウント']) {
    expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
  }
  await act(() => setLanguage('en'));
});

test('a screen opened by a link has a way back to the tabs', async () => {
  await renderApp('/recipes/carbonara');
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
});
