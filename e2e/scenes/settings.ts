import type { Phone } from '../support/Phone';
import type { Scene } from './scene';

async function openSettings(phone: Phone): Promise<void> {
  await phone.launch();
  await phone.openTab('Settings');
}

async function openDefaultSteps(phone: Phone): Promise<void> {
  await openSettings(phone);
  await phone.pressRow(phone.t('settings.developing.defaultSteps'));
  await phone.page.getByText(phone.t('editor.steps.add')).waitFor();
}

export const settingsScenes: Scene[] = [
  { name: 'settings', open: openSettings },
  {
    name: 'settings-appearance',
    async open(phone) {
      await openSettings(phone);
      await phone.press(phone.t('settings.appearance.accents.green'), 'radio');
      await phone.page
        .getByText(phone.t('settings.about.title'))
        .scrollIntoViewIfNeeded();
    },
  },
  { name: 'settings-default-steps', open: openDefaultSteps },
  {
    name: 'settings-default-steps-invalid',
    async open(phone) {
      await openDefaultSteps(phone);
      await phone.pressRow(`2. ${phone.t('common.stepNames.Stop')}`);
      await phone.enterText(
        phone.t('common.secondsOf', { label: phone.t('editor.steps.time') }),
        '2',
      );
    },
  },
  {
    name: 'settings-language',
    async open(phone) {
      await openSettings(phone);
      await phone.pressRow(phone.t('settings.appearance.language'));
    },
  },
  {
    name: 'settings-save-failed',
    async open(phone) {
      await openSettings(phone);
      await phone.failStorageWrites();
      await phone.press(phone.t('settings.darkroom.colors.amber'), 'radio');
    },
  },
  {
    name: 'settings-about',
    async open(phone) {
      await openSettings(phone);
      await phone.pressRow(phone.t('settings.about.title'));
      await phone.page.getByText('Ilford, Jobo').waitFor();
    },
  },
];
