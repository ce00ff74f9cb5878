import { defineState } from '../support/defineState';
import { pressButtons } from '../support/userActions';

for (const scenario of ['demo', 'empty', 'collecting', 'total', 'negative', 'extreme', 'large']) {
  defineState(`home-${scenario}`, `/?scenario=${scenario}`);
}

defineState('home-hidden', '/?scenario=demo', (page) => pressButtons(page, 'Hide amounts'));

defineState('home-write-error', '/?scenario=write-error', (page) =>
  pressButtons(page, 'Hide amounts', 'Show amounts'),
);

defineState('home-dragging', '/?scenario=demo', async (page) => {
  const chart = page.getByRole('slider');
  await chart.hover();
  await page.mouse.down();
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.move(x + width * 0.57, y + height / 2, { steps: 5 });
});
