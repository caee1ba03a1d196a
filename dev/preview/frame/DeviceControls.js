import {useEffect, useState} from 'react';
import {getDeviceState, setDeviceState, subscribeToDeviceState} from '../deviceState';

const useDeviceState = name => {
  const [value, setValue] = useState(() => getDeviceState(name));
  useEffect(() => subscribeToDeviceState(name, setValue), [name]);
  return value;
};

const DeviceSwitch = ({label, name, onValue = true, offValue = false}) => {
  const value = useDeviceState(name);

  return (
    <label className="row">
      <input
        type="checkbox"
        role="switch"
        checked={value !== offValue}
        onChange={event => setDeviceState(name, event.target.checked ? onValue : offValue)}
      />
      {label}
    </label>
  );
};

const PermissionSwitch = props => <DeviceSwitch {...props} onValue="granted" offValue="denied" />;

export const DeviceControls = () => {
  const lastLink = useDeviceState('openedLinks').at(-1);

  return (
    <section>
      <h2>Device</h2>
      <div className="switches">
        <PermissionSwitch label="Allow camera" name="cameraPermission" />
        <PermissionSwitch label="Allow microphone" name="microphonePermission" />
        <PermissionSwitch label="Allow location" name="locationPermission" />
        <DeviceSwitch label="Offline" name="isOffline" />
        <DeviceSwitch label="Maps key" name="hasMapsKey" />
      </div>
      {lastLink && <p>Last link opened: {lastLink}</p>}
    </section>
  );
};
