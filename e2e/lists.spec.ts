import { expect, test } from './support';
import { heading } from './support/steps';

test('a list that is left straight after a scroll comes back at the same rows', async ({ page, phone }) => {
  await phone.start({ lang: 'en', sample: true, now: '2027-01-20T09:41+05:30', path: '/money' });
  const firstDay = heading(page, 'Friday, 1 Jan');
  // Done inside the page, so that the tap follows the scroll by one frame.
  await heading(page, 'Today, 20 Jan').evaluate(async (title) => {
    const list = title.closest('[tabindex="0"]');
    function scrollBy(distance) {
      list.scrollTop += distance;
      return new Promise(requestAnimationFrame);
    }
    while (!list.textContent.includes('Friday, 1 Jan')) await scrollBy(100);
    await scrollBy(list.scrollHeight);
    await scrollBy(-10);
    [...list.querySelectorAll('[role=button]')].at(-1).click();
  });
  await expect(firstDay).toBeHidden();
  // The end of the scroll is reported on a timer, and the list chooses its rows on another.
  const outlastTimers = () =>
    page.evaluate(async () => {
      for (let timer = 0; timer < 3; timer++) await new Promise((due) => setTimeout(due, 150)).then(window.settled);
    });
  await outlastTimers();
  await phone.back();
  await outlastTimers();
  await expect(firstDay).toBeInViewport();
});
