import type { Scene } from './scene';

export const settingsScenes: Scene[] = [
  {
    name: 'settings',
    async open(phone) {
      await phone.launch();
      await phone.openTab('Settings');
    },
  },
];
