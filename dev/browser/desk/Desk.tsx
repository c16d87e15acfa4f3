import type { ReactElement } from 'react';
import type { PreviewOptions } from '../options';
import './desk.css';
import InboxSection from './InboxSection';
import LogSection from './LogSection';
import PhoneSettingsSection from './PhoneSettingsSection';
import PlanSection from './PlanSection';
import SurroundingsSection from './SurroundingsSection';

interface DeskProps {
  options: PreviewOptions;
}

/** The app runs in a frame so that the window it measures is a phone's. */
export default function Desk({ options }: DeskProps): ReactElement {
  return (
    <main className="desk">
      <div className="phone">
        <iframe title="Hanken" src={location.href} allow="geolocation" />
      </div>
      <div className="panel">
        <header>
          <h1>Hanken preview</h1>
          <p>The phone app, in a browser. Esc is the Back button.</p>
        </header>
        <LogSection log={options.log} />
        <PlanSection />
        <PhoneSettingsSection {...options} />
        <SurroundingsSection />
        <InboxSection />
      </div>
    </main>
  );
}
