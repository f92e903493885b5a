import { expect, test } from '../support/fixtures';
import { SAMPLE_DATA } from '../support/sampleLog';

test('the Library search keeps its focus when Develop again gives way', async ({
  phone,
  page,
}) => {
  await phone.launch(SAMPLE_DATA);
  await page.getByText('Develop again').waitFor();

  await page.getByRole('searchbox').click();
  await page.keyboard.type('trix d76');

  await expect(page.getByRole('searchbox')).toHaveValue('trix d76');
  await expect(page.getByText('Develop again')).toBeHidden();
});

test('a batch created in Timer setup extends the times of its run', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openTab('Timer');
  await phone.press('Choose a combination');
  await phone.search('hp5 id11 stock');
  await phone.pressRow('ID-11 stock, EI 400');
  await phone.pressRow('More options');
  await phone.press(/^Chemistry batch Fresh/);
  await phone.press('New batch');
  await phone.press('Increase Rolls developed');
  await phone.press('Increase Rolls developed');
  await phone.press('Save');

  await expect(
    page.getByRole('button', { name: 'Develop, 9:00, instead of 7:30' }),
  ).toBeVisible();
});
