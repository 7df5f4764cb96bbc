import { useEffect, useState } from 'react';
import { TOOLS_URL, type SectionProps } from './sectionProps';

const answerOf = async (response: Response) => ((await response.json()) as { answer: string }).answer;

export function SafetySection({ controls }: SectionProps) {
  const [pushAnswer, setPushAnswer] = useState('real');
  useEffect(() => void fetch(`${TOOLS_URL}/push`).then(answerOf).then(setPushAnswer, console.warn), []);
  return (
    <section>
      <h2>Safety</h2>
      <p>A fall is noticed while a ride is recording with fall detection on.</p>
      <button onClick={controls.simulateFall}>Simulate a fall</button>
      <button onClick={controls.swipeAway}>Swipe the app away</button>
      <label>
        Motion sensor
        <select
          onChange={({ target }) =>
            controls.setSensor(target.value as Parameters<typeof controls.setSensor>[0])
          }
        >
          <option>working</option>
          <option>slow</option>
          <option>silent</option>
          <option>missing</option>
        </select>
      </label>
      <label>
        Push
        <select
          value={pushAnswer}
          onChange={({ target }) =>
            fetch(`${TOOLS_URL}/push/${target.value}`, { method: 'PUT' }).then(answerOf).then(setPushAnswer)
          }
        >
          <option value="real">real (socket and mail)</option>
          <option value="ok">fake, answers ok</option>
          <option value="failed">fake, answers failed</option>
        </select>
      </label>
      <label>
        <input
          type="checkbox"
          defaultChecked
          onChange={({ target }) => controls.setCanText(target.checked)}
        />
        SMS composer
      </label>
      <label>
        <input type="checkbox" onChange={({ target }) => controls.setVolume(target.checked ? 0 : 1)} />
        Media volume at zero
      </label>
    </section>
  );
}
