import { expect, test } from './support';
import { button, choice, field, heading, quickAdd } from './support/steps';

test('the first reminder on a phone asks for exact alarms, and no later one does', async ({ page, phone }) => {
  async function saveReminder(title) {
    await quickAdd(page, 'Reminder');
    await field(page, 'Remind you of what?').fill(title);
    await button(page, 'Save').click();
  }
  await phone.start({ lang: 'en', now: '2027-01-20T09:41+05:30', script: { hasAlarmSetting: true } });
  await saveReminder('Motor');
  await button(page, 'Open phone settings').click();
  await expect.poll(phone.state).toMatchObject({ handedOff: [{ job: 'openAlarmSettings' }] });

  await phone.reload();
  await saveReminder('Ration card');
  await button(page, /Ration card.*Today/).click();
  await expect(page.getByText('Remind you on time?')).toHaveCount(0);
});

test("the QR code keeps the screen on, and an iPhone's failed scan leads to its permission", async ({
  page,
  phone,
}) => {
  await phone.start({ lang: 'en', path: '/sync', script: { hasLocalNetworkSetting: true } });
  await expect.poll(phone.state).toMatchObject({ keptAwake: true });
  await choice(page, 'Scan').click();
  await phone.scan(`SUVADI:127.0.0.1:1:${'0'.repeat(64)}`);
  await expect(page.getByRole('alert')).toContainText('Local Network');
  await page.getByRole('alert').getByRole('button').click();
  await expect.poll(phone.state).toMatchObject({ keptAwake: false, handedOff: [{ job: 'openSettings' }] });
});

test('Settings leads to the privacy policy', async ({ page, phone }) => {
  await phone.start({ lang: 'en', path: '/settings' });
  await button(page, 'Privacy policy').click();
  await expect(heading(page, 'We collect nothing')).toBeVisible();
});
