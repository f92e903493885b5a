import type { FakeServer } from '.';
import type { Fault } from './faults';

const FAULT_PRESETS: Record<string, Fault[]> = {
  Normal: [],
  'Slow (3 s)': [{ delayMs: 3000 }],
  'Time out': [{ delayMs: 60_000 }],
  'Lose responses': [{ lose: 'response' }],
  'Fail (503)': [{ error: { status: 503, code: 'unavailable' } }],
  'Refuse writes (403)': [
    { request: 'PUT', error: { status: 403, code: 'forbidden' } },
  ],
  'End the session (401)': [
    { count: 1, error: { status: 401, code: 'unauthorized' } },
  ],
};

interface FakeServerControlsProps {
  server: FakeServer;
  /** Makes the app renew its session, which brings in the curator flag. */
  onUserChange: () => void;
}

export function FakeServerControls({
  server,
  onUserChange,
}: FakeServerControlsProps) {
  return (
    <>
      <h2>Fake server · any code signs in</h2>
      <label>
        Behaviour
        <select
          onChange={event =>
            server.setFaults(FAULT_PRESETS[event.target.value] ?? [])
          }
        >
          {Object.keys(FAULT_PRESETS).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        Curator
        <input
          type="checkbox"
          onChange={event => {
            server.setCuratorFlag(event.target.checked);
            onUserChange();
          }}
        />
      </label>
    </>
  );
}
