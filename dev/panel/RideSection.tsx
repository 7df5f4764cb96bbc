import { toLatLng, type LatLng } from '@licol/domain/common/geo';
import { useState } from 'react';
import type { SectionProps } from './sectionProps';

const DISTANCES = { '50 m': 50, '1 km': 1000, '5 km': 5000 };
const PACES = [1, 10, 60];

export function RideSection({ controls }: SectionProps) {
  const [pace, setPace] = useState(60);
  const ride = (route: LatLng[] | number) => controls.replay({ route, pace });

  async function followRoute() {
    const { account } = await (controls as Window['licol']).runtime();
    const { follow } = account.getState().stores.recorder.state.getState();
    if (follow) await ride(follow.lines.flat().map(toLatLng));
  }

  return (
    <section>
      <h2>Route replay</h2>
      <p>Start recording, then move the phone. The clock moves with it.</p>
      {Object.entries(DISTANCES).map(([label, metres]) => (
        <button key={label} onClick={() => ride(metres)}>
          Ride {label}
        </button>
      ))}
      <button onClick={followRoute}>Follow the started route</button>
      <button onClick={() => ride(0)}>Halt</button>
      <select aria-label="Replay speed" value={pace} onChange={({ target }) => setPace(Number(target.value))}>
        {PACES.map((times) => (
          <option key={times} value={times}>
            {times}× speed
          </option>
        ))}
      </select>
    </section>
  );
}
