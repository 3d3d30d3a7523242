import { test as base, expect } from '@playwright/test';
import { userOf } from './user';

export function checkingUserOf(page) {
  const user = userOf(page);
  return {
    ...user,
    expect,
    sees: (id, text) => expect(user.find(id).first()).toContainText(text),
    lacks: (id) => expect(page.getByTestId(id)).toHaveCount(0),
    seesDisabled: (id) => expect(user.find(id)).toBeDisabled(),

    async swipeRowLeft() {
      const { x, y, width, height } = await user.find('protocol-row').first().boundingBox();
      await page.mouse.move(x + width - 20, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + 40, y + height / 2, { steps: 12 });
      await page.mouse.up();
    },
  };
}

/** Every test also fails on an uncaught error in the page. */
export const test = base.extend({
  user: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(checkingUserOf(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
