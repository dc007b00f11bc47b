import type { ReactElement } from 'react';

import { readDeviceSettings } from '../deviceSettings';
import { DeviceControls } from './DeviceControls';

/** Storage is separate for each origin, so the other loopback name acts as another phone. */
function getSecondPhoneUrl(): string {
  const url = new URL(location.origin);
  url.hostname = url.hostname === 'localhost' ? '127.0.0.1' : 'localhost';
  return url.href;
}

export function PhoneFrame(): ReactElement {
  return (
    <main className="frame">
      <div className="phone">
        <iframe title="Phone" src={location.href} />
      </div>
      <aside>
        <h1>Capsule preview</h1>
        <p>
          Sign in as <b>mia@example.com</b>, or with any new address. The code arrives on the{' '}
          <a href={readDeviceSettings().dashboardUrl} target="_blank">
            dev dashboard
          </a>
          , which also advances the clock.
        </p>
        <p>
          To be two people at once, open a{' '}
          <a href={getSecondPhoneUrl()} target="_blank">
            second phone
          </a>
          .
        </p>
        <DeviceControls />
      </aside>
    </main>
  );
}
