import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import {
  type Backup,
  serializeBackup,
} from '../../src/services/storage/backupFile';
import { buildBackup } from '../../src/testing/backupBuilders';
import { buildCombination } from '../../src/testing/builders';
import { buildLogEntry } from '../../src/testing/logBuilders';
import type { LaunchOptions, Phone } from '../support/Phone';
import { HP5, SAMPLE_DATA, SAMPLE_ENTRIES, TRI_X } from '../support/sampleLog';
import type { Scene } from './scene';

const SHEET = `My times
Film;Brand;ISO;Developer;Dilution;Time;Temp;Agitation
Tri-X 400;Kodak;400;D-76;01:01:00;9,75;68
HP5 Plus;Ilford;400;ID-11;1+1;13:00;20
FP4 Plus;Ilford;125;ID-11;1+1;11:00;
Delta 100;Ilford;100;;1+1;11:00;20
Fomapan 100;Foma;box;Rodinal;1+50;ten;20
`;

async function openBackup(phone: Phone, data: LaunchOptions = SAMPLE_DATA) {
  await phone.launch(data);
  await phone.openTab('Settings');
  await phone.pressRow(phone.t('backup.title'));
}

async function pickFile(phone: Phone, rowLabel: string, text: string) {
  await openBackup(phone);
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.pressRow(rowLabel);
  await (
    await chooser
  ).setFiles({
    name: 'file',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
  await phone.page
    .getByRole('button', { name: phone.t('common.close') })
    .last()
    .waitFor();
}

function pickBackup(phone: Phone, content: Partial<Backup>) {
  const backup = buildBackup({ preferences: DEFAULT_PREFERENCES, ...content });
  return pickFile(
    phone,
    phone.t('backup.restore.open'),
    serializeBackup(backup),
  );
}

const CHANGED_CONTENT = {
  combinations: [
    { ...HP5, updatedAt: '2027-01-04T12:00:00.000Z' },
    { ...TRI_X, updatedAt: '2026-01-04T12:00:00.000Z' },
    buildCombination(),
  ],
  schemes: SAMPLE_DATA.schemes,
  logEntries: [...SAMPLE_ENTRIES, buildLogEntry(), buildLogEntry()],
};

export const backupScenes: Scene[] = [
  { name: 'backup', open: phone => openBackup(phone) },
  { name: 'backup-empty', open: phone => openBackup(phone, {}) },
  { name: 'backup-restore', open: phone => pickBackup(phone, CHANGED_CONTENT) },
  {
    name: 'backup-restore-unchanged',
    open: phone => pickBackup(phone, { combinations: [HP5, TRI_X] }),
  },
  {
    name: 'backup-restore-failed',
    async open(phone) {
      await pickBackup(phone, {
        combinations: [buildCombination(), buildCombination({ ei: 0 })],
      });
      await phone.failStorageWrites();
      await phone.press(
        phone.t('backup.restore.actionWithCount', { count: 1 }),
      );
    },
  },
  {
    name: 'backup-import',
    open: phone => pickFile(phone, phone.t('backup.import.open'), SHEET),
  },
  {
    name: 'backup-refused',
    open: phone => pickFile(phone, phone.t('backup.import.open'), 'Film,Time'),
  },
];
