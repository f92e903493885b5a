import type { Scene } from './scene';

export const startupScenes: Scene[] = [
  {
    name: 'startup-storage-unreadable',
    async open(phone) {
      await phone.launch();
      await phone.page.getByText(phone.t('library.empty.title')).waitFor();
      // Listing the records fails; the language and font scale are still read.
      await phone.page.addInitScript(() => {
        window.preparePreview = async ({ storage }) => {
          storage.getAllKeys = () =>
            Promise.reject(new Error('Storage is unavailable'));
        };
      });
      await phone.page.reload();
      await phone.page
        .getByText(phone.t('common.storage.openFailedTitle'))
        .waitFor();
    },
  },
  {
    name: 'startup-render-failure',
    async open(phone) {
      await phone.launch();
      await phone.page.getByText(phone.t('library.empty.title')).waitFor();
      // Timer setup reads `capabilities` while it renders.
      await phone.page.evaluate(() => {
        Reflect.deleteProperty(
          window.previewServices.notifications,
          'capabilities',
        );
      });
      await phone.openTab('Timer');
      await phone.page
        .getByText(phone.t('common.renderFailure.title'))
        .waitFor();
    },
  },
];
