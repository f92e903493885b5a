import dayjs from 'dayjs';
import { useEffect } from 'react';
import type { NotificationPermission } from '../../src/services/device/types';
import { FakeServerControls } from '../fakeServer/FakeServerControls';
import type { PreviewServices } from './services';
import { playSoundFile } from './services/soundPlayer';

const CLOCK_SPEEDS = [1, 5, 20, 60, 0];
const PERMISSIONS: NotificationPermission[] = [
  'granted',
  'undetermined',
  'denied',
  'exactAlarmsDenied',
];

const formatTime = (timeMs: number) => dayjs(timeMs).format('HH:mm:ss');

function Toggle({
  label,
  onChange,
}: {
  label: string;
  onChange: (isOn: boolean) => void;
}) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function Controls({ services }: { services: PreviewServices }) {
  const { clock, appLifecycle, connectivity, notifications, storage } =
    services;
  const lastDelivered = notifications.listDelivered().at(-1);
  const { countdown } = notifications.state;

  useEffect(() => {
    if (lastDelivered) {
      playSoundFile(lastDelivered.sound, lastDelivered.kind, 1);
    }
  }, [lastDelivered]);

  function setPermission(permission: NotificationPermission): void {
    // A user changes a permission in the system settings, outside the app.
    appLifecycle.setActive(false);
    notifications.state.permission = permission;
    appLifecycle.setActive(true);
  }

  return (
    <>
      <h2>Phone · {formatTime(clock.getNowMs())}</h2>
      <label>
        Clock speed
        <select onChange={event => clock.setSpeed(Number(event.target.value))}>
          {CLOCK_SPEEDS.map(speed => (
            <option key={speed} value={speed}>
              ×{speed}
            </option>
          ))}
        </select>
      </label>
      <label>
        Notification permission
        <select
          value={notifications.state.permission}
          onChange={event =>
            setPermission(event.target.value as NotificationPermission)
          }
        >
          {PERMISSIONS.map(permission => (
            <option key={permission}>{permission}</option>
          ))}
        </select>
      </label>
      <Toggle
        label="Offline"
        onChange={isOn => connectivity.setConnected(!isOn)}
      />
      <Toggle
        label="Phone locked"
        onChange={isOn => appLifecycle.setActive(!isOn)}
      />
      <Toggle
        label="Storage full"
        onChange={isOn => Object.assign(storage.faults, { failWrites: isOn })}
      />

      {services.fakeServer && (
        <FakeServerControls
          server={services.fakeServer}
          onUserChange={() => {
            appLifecycle.setActive(false);
            appLifecycle.setActive(true);
          }}
        />
      )}

      <h2>Notification shade</h2>
      <ol>
        {countdown && (
          <li>
            {countdown.title}, until {formatTime(countdown.endAtMs)}
          </li>
        )}
        {lastDelivered && (
          <li>
            {formatTime(lastDelivered.atMs)} {lastDelivered.title}
          </li>
        )}
      </ol>

      <h2>Scheduled notifications</h2>
      <ol>
        {notifications.listPending().map(({ id, atMs, title }) => (
          <li key={id}>
            {formatTime(atMs)} {title}
          </li>
        ))}
      </ol>

      <h2>Share sheet</h2>
      <ol>
        <li>{services.sharedTexts.at(-1)}</li>
      </ol>
    </>
  );
}
