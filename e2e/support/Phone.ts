import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { FakeServerSeed } from '../../dev/fakeServer';
import type { Language, Preferences } from '../../src/domain/preferences';
import { i18n } from '../../src/i18n';
import type { Session } from '../../src/services/api/types';
import type { NotificationPermission } from '../../src/services/device/types';
import { buildEntry } from '../../src/services/storage/recordType';
import { userRecord } from '../../src/services/storage/userRecord';
import { buildStoredValues, type StoredData } from '../../src/testing/builders';

type Role = 'button' | 'tab' | 'radio' | 'switch' | 'checkbox';

export interface LaunchOptions extends StoredData {
  /** Without it and `fakeServer`, the phone is in airplane mode. */
  apiUrl?: string;
  /** Starts the in-memory server with this data. A reload resets it. */
  fakeServer?: FakeServerSeed;
  /** The phone is signed in. */
  session?: Session;
  platform?: 'android' | 'ios';
  permission?: NotificationPermission;
  /** The link that launches the app. */
  link?: string;
  /** Time then passes only through `advanceClock`. */
  isClockStopped?: boolean;
}

/** Operates the app in the browser preview as a user operates a phone. */
export class Phone {
  readonly page: Page;
  /** Translates to the language that the app is launched in. */
  readonly t: TFunction;
  private readonly basePreferences: Partial<Preferences>;

  constructor(
    page: Page,
    basePreferences: Partial<Preferences> & { language?: Language } = {},
  ) {
    this.page = page;
    this.basePreferences = basePreferences;
    this.t = i18n.getFixedT(basePreferences.language ?? 'en');
  }

  /** Stores `options` on a new phone and opens the app. A reload keeps its data. */
  async launch(options: LaunchOptions = {}): Promise<void> {
    const { session, fakeServer, entries = [] } = options;
    const values = buildStoredValues({
      ...options,
      entries: session
        ? [...entries, buildEntry(userRecord, session.user)]
        : entries,
      preferences: { ...this.basePreferences, ...options.preferences },
    });
    const { permission = 'granted', isClockStopped = false } = options;
    await this.page.addInitScript(
      seed => {
        window.preparePreview = async services => {
          services.notifications.state.permission = seed.permission;
          services.clock.setSpeed(seed.isClockStopped ? 0 : 1);
          services.fakeServer?.seedData(seed.fakeServer ?? {});
          if (localStorage.getItem('e2e.seeded') === null) {
            localStorage.setItem('e2e.seeded', 'true');
            await services.storage.setMany(seed.values);
            if (seed.token) {
              await services.secureStorage.writeToken(seed.token);
            }
          }
        };
      },
      { values, token: session?.token, fakeServer, permission, isClockStopped },
    );

    const parameters = new URLSearchParams({
      ...(options.apiUrl && { api: options.apiUrl }),
      ...(fakeServer && { fake: '' }),
      ...(!options.apiUrl && !fakeServer && { offline: '' }),
      ...(options.platform && { platform: options.platform }),
      ...(options.link && { link: options.link }),
    });
    await this.page.goto(`/app.html?${parameters}`);
  }

  /** A string `name` must equal the accessible name. */
  async press(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  /** Presses the first button whose name contains `text`, such as a list row. */
  async pressRow(text: string): Promise<void> {
    await this.page.getByRole('button', { name: text }).first().click();
  }

  async openTab(
    name: 'Library' | 'Community' | 'Timer' | 'Settings',
  ): Promise<void> {
    await this.press(this.t(`common.tabs.${name}`), 'tab');
  }

  async enterText(label: string, text: string): Promise<void> {
    await this.page
      .getByRole('textbox', { name: label, exact: true })
      .last()
      .fill(text);
  }

  async search(query: string): Promise<void> {
    await this.page.getByRole('searchbox').last().fill(query);
  }

  async advanceClock(durationMs: number): Promise<void> {
    await this.page.evaluate(
      ms => window.previewServices.clock.advance(ms),
      durationMs,
    );
  }

  async failStorageWrites(): Promise<void> {
    await this.page.evaluate(() => {
      window.previewServices.storage.faults.failWrites = true;
    });
  }

  async setConnected(isConnected: boolean): Promise<void> {
    await this.page.evaluate(
      value => window.previewServices.connectivity.setConnected(value),
      isConnected,
    );
  }
}
