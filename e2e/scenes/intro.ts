import type { Scene } from './scene';

export const introScenes: Scene[] = [1, 2, 3, 4].map(page => ({
  name: `intro-${page}`,
  async open(phone) {
    await phone.launch();
    await phone.openTab('Settings');
    await phone.pressRow(phone.t('settings.about.title'));
    await phone.pressRow(phone.t('settings.about.intro'));
    for (let shownPage = 1; shownPage < page; shownPage += 1) {
      await phone.press(phone.t('intro.next'));
    }
  },
}));
