import { screen } from '@testing-library/react-native';

import { createDemoLedger } from '@/dev/ledgers/createDemoLedger';
import { renderApp } from '@/test/support/renderApp';
import { SCREEN_URLS } from '@/test/support/screenUrls';

function renderWithLargeText(url) {
  return renderApp({ ledger: createDemoLedger('2027-01'), url, window: { width: 320, fontScale: 2 } });
}

function findHostParent(element) {
  return typeof element.parent.type === 'string' ? element.parent : findHostParent(element.parent);
}

test.each(Object.values(SCREEN_URLS))('%s truncates no text at 200 percent', async (url) => {
  await renderWithLargeText(url);

  const truncatedTexts = screen.getAllByText(/./).filter(({ props }) => props.numberOfLines !== undefined);

  expect(truncatedTexts.map(({ children }) => children)).toEqual([]);
});

test('the figures on Home stack at 200 percent', async () => {
  await renderWithLargeText('/');

  expect(findHostParent(screen.getByLabelText(/^Of take-home pay/))).toHaveStyle({ width: '100%' });
});
