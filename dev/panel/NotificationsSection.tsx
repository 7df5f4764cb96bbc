import { minBy } from 'es-toolkit/array';
import { useStore } from 'zustand';
import type { SectionProps } from './sectionProps';

export function NotificationsSection({ controls }: SectionProps) {
  const { scheduled, fired, zone } = useStore(controls.phone);
  const next = minBy(scheduled, ({ at }) => at);
  const when = (at: number) =>
    new Date(at).toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone: zone });
  return (
    <section>
      <h2>Notifications</h2>
      <p>
        {scheduled.length} scheduled{next && `; next on ${when(next.at)}: ${next.title}`}
      </p>
      {next && <button onClick={() => controls.setClock(next.at)}>Move the clock to it</button>}
      {fired
        .filter(({ dismissed }) => !dismissed)
        .slice(-6)
        .reverse()
        .map(({ id, at, title, body, actions = [] }) => (
          <article key={id + at}>
            <p>
              <b>{title}</b> · {when(at)}
            </p>
            <p>{body}</p>
            <menu>
              {[{ id: null, title: 'Open' }, ...actions].map((action) => (
                <button key={action.title} onClick={() => controls.tapNotification(id, action.id)}>
                  {action.title}
                </button>
              ))}
            </menu>
          </article>
        ))}
    </section>
  );
}
