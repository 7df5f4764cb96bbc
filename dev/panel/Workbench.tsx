import './panel.css';
import { mapKeys } from 'es-toolkit/object';
import { useState, type CSSProperties } from 'react';
import { colors } from '../../client/constants/tokens';
import type { Controls } from '../standIns';
import { MailSection } from './MailSection';
import { NotificationsSection } from './NotificationsSection';
import { ClockSection, HandedOverSection, PermissionsSection, PhoneSection } from './PhoneSections';
import { PositionSection } from './PositionSection';
import { RideSection } from './RideSection';
import { SafetySection } from './SafetySection';

const SECTIONS = [
  ClockSection,
  NotificationsSection,
  PositionSection,
  PermissionsSection,
  RideSection,
  SafetySection,
  MailSection,
  HandedOverSection,
];

export function Workbench() {
  const [launch, setLaunch] = useState<{ controls: Controls; reopen(): void }>();
  return (
    <div className="workbench" style={mapKeys(colors, (_, name) => `--${name}`) as CSSProperties}>
      <iframe
        title="Licol"
        src={location.href}
        onLoad={({ currentTarget: { contentWindow: frame } }) =>
          frame && setLaunch({ controls: frame.licol, reopen: () => frame.location.reload() })
        }
      />
      <aside>
        <h1>Licol dev panel</h1>
        {launch && <PhoneSection {...launch} />}
        {launch && SECTIONS.map((Section, index) => <Section key={index} controls={launch.controls} />)}
      </aside>
    </div>
  );
}
