import { SECOND } from '@licol/domain/common/time';
import { useEffect, useState } from 'react';
import { TOOLS_URL } from './sectionProps';

export function MailSection() {
  const [mails, setMails] = useState<Record<'to' | 'subject' | 'text', string>[]>([]);
  useEffect(() => {
    const timer = setInterval(
      () =>
        fetch(`${TOOLS_URL}/mail`).then(
          async (answer) => setMails(await answer.json()),
          () => setMails([]),
        ),
      2 * SECOND,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <section>
      <h2>Mail</h2>
      {mails.length === 0 && <p>Mail that the server sends shows here.</p>}
      {mails
        .slice(-4)
        .reverse()
        .map(({ to, subject, text }, index) => (
          <article key={index}>
            <p>
              <b>{subject}</b> · {to}
            </p>
            {text.split(/(https?:\S+)/).map((part, place) =>
              place % 2 ? (
                <a key={place} href={part} target="_blank" rel="noreferrer">
                  {part}
                </a>
              ) : (
                part
              ),
            )}
          </article>
        ))}
    </section>
  );
}
