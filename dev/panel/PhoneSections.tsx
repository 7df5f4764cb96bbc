import { DAY, HOUR, MINUTE, SECOND } from '@licol/domain/common/time';
import { lowerCase } from 'es-toolkit/string';
import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import type { Permission } from '../../client/device/permission';
import { PERMISSIONS, setPermission, type PhoneState } from '../standIns/phoneState';
import type { SectionProps } from './sectionProps';

const SWITCHES = [
  ['online', 'Network'],
  ['inFront', 'App in front'],
  ['storageFull', 'Storage full'],
] as const;
const STEPS = {
  '+1 min': MINUTE,
  '+15 min': 15 * MINUTE,
  '+1 hour': HOUR,
  '+1 day': DAY,
  '+1 week': 7 * DAY,
};

export function PhoneSection({ controls: { phone }, reopen }: SectionProps & { reopen(): void }) {
  const state = useStore(phone);
  return (
    <section>
      <h2>Phone</h2>
      {SWITCHES.map(([key, label]) => (
        <label key={key}>
          <input
            type="checkbox"
            checked={state[key]}
            onChange={({ target }) => phone.setState({ [key]: target.checked })}
          />
          {label}
        </label>
      ))}
      <select
        aria-label="System"
        value={state.os}
        onChange={({ target }) => phone.setState({ os: target.value as PhoneState['os'] })}
      >
        <option value="android">Android</option>
        <option value="ios">iOS</option>
      </select>
      <button onClick={reopen}>Close and reopen the app</button>
    </section>
  );
}

export function ClockSection({ controls }: SectionProps) {
  const { zone } = useStore(controls.phone);
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, SECOND);
    return () => clearInterval(timer);
  }, []);
  return (
    <section>
      <h2>Clock</h2>
      <p>
        {new Date(controls.now()).toLocaleString('en-GB', {
          dateStyle: 'full',
          timeStyle: 'long',
          timeZone: zone,
        })}
      </p>
      {Object.entries(STEPS).map(([label, step]) => (
        <button key={label} onClick={() => controls.advanceClock(step)}>
          {label}
        </button>
      ))}
      <button onClick={() => controls.phone.setState({ clockOffset: 0 })}>Real time</button>
    </section>
  );
}

export function PermissionsSection({ controls: { phone } }: SectionProps) {
  const { permissions } = useStore(phone);
  return (
    <section>
      <h2>Permissions</h2>
      {PERMISSIONS.map((name) => (
        <label key={name}>
          {lowerCase(name)}
          <select
            value={permissions[name] ?? 'undetermined'}
            onChange={({ target }) => setPermission(phone, name, target.value as Permission)}
          >
            <option value="undetermined">not asked</option>
            <option>granted</option>
            <option>denied</option>
          </select>
        </label>
      ))}
    </section>
  );
}

export function HandedOverSection({ controls }: SectionProps) {
  const { handedOver } = useStore(controls.phone);
  return (
    <section>
      <h2>Handed to the phone</h2>
      {handedOver.length === 0 && <p>Calls, links, shares and vibrations show here.</p>}
      {handedOver
        .slice(-8)
        .reverse()
        .map(({ kind, detail }, index) => (
          <p key={index}>
            <b>{kind}</b> {detail}
          </p>
        ))}
    </section>
  );
}
