import iconUrl from '../icon.svg';
import {DeviceControls} from './DeviceControls';
import {LatestCode} from './LatestCode';
import {TestLogins} from './TestLogins';
import './framePage.css';

export const renderPage = root => {
  root.render(
    <main className="frame-page">
      <iframe className="phone" title="Hirfa" src={window.location.href} />
      <aside className="dev-panel">
        <header>
          <img src={iconUrl} alt="" width="44" height="44" />
          <div>
            <h1>Hirfa preview</h1>
            <p>The phone app, with a simulated camera, microphone and map.</p>
          </div>
        </header>
        <LatestCode />
        <TestLogins />
        <DeviceControls />
      </aside>
    </main>,
  );
};
