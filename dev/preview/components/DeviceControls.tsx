import type { Permission } from '@capsule/mobile/src/services/results';
import { useEffect, useState, type ReactElement } from 'react';

import {
  readDeviceSettings,
  subscribeToDeviceSettings,
  updateDeviceSettings,
} from '../deviceSettings';

const PERMISSIONS: Permission[] = ['photos', 'camera', 'microphone', 'location'];

export function DeviceControls(): ReactElement {
  const [settings, setSettings] = useState(readDeviceSettings);
  useEffect(() => subscribeToDeviceSettings(setSettings), []);

  function setPermission(permission: Permission, isAllowed: boolean): void {
    const otherPermissions = settings.deniedPermissions.filter((denied) => denied !== permission);
    updateDeviceSettings({
      deniedPermissions: isAllowed ? otherPermissions : [...otherPermissions, permission],
    });
  }

  return (
    <fieldset>
      <legend>Phone settings</legend>
      <Switch
        label="Airplane mode"
        isOn={!settings.isOnline}
        onChange={(isOn) => updateDeviceSettings({ isOnline: !isOn })}
      />
      <Switch
        label="Allow notifications"
        isOn={settings.notificationPermission === 'granted'}
        onChange={(isOn) =>
          updateDeviceSettings({ notificationPermission: isOn ? 'granted' : 'denied' })
        }
      />
      {PERMISSIONS.map((permission) => (
        <Switch
          key={permission}
          label={`Allow ${permission}`}
          isOn={!settings.deniedPermissions.includes(permission)}
          onChange={(isOn) => setPermission(permission, isOn)}
        />
      ))}
    </fieldset>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={isOn} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
