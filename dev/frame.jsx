import {useEffect, useRef, useState} from 'react';
import {createRoot} from 'react-dom/client';
import {VIEWPORTS} from '../test/viewports';

const SEED_NAMES = ['sample', 'long', 'none'];

function RadioGroup({legend, options, value, onChange}) {
  return (
    <fieldset>
      <legend>{legend}</legend>
      {options.map(option => (
        <label key={option}>
          <input
            type="radio"
            checked={option === value}
            onChange={() => onChange(option)}
          />{' '}
          {option}
        </label>
      ))}
    </fieldset>
  );
}

/** Shows the app at a device's size, beside a switch for each fault. */
function FramePage() {
  const frameRef = useRef(null);
  const [viewportName, setViewportName] = useState('phone');
  const [seedName, setSeedName] = useState('sample');
  const [faults, setFaults] = useState([]);

  useEffect(() => {
    function handleMessage(event) {
      if (event.data === 'previewStarted') {
        setFaults(event.source.preview.faults.listFaults());
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  function toggleFault(fault) {
    const faultSwitches = frameRef.current.contentWindow.preview.faults;
    faultSwitches.setFault(fault.id, !fault.isOn);
    setFaults(faultSwitches.listFaults());
  }

  function restartApp() {
    const faultParameters = faults
      .filter(fault => fault.isOn)
      .map(fault => ['fault', fault.id]);
    frameRef.current.contentWindow.location.replace(
      `/?${new URLSearchParams([['seed', seedName], ...faultParameters])}`,
    );
  }

  return (
    <>
      <aside>
        <RadioGroup
          legend="Device"
          options={Object.keys(VIEWPORTS)}
          value={viewportName}
          onChange={setViewportName}
        />
        <RadioGroup
          legend="Seed"
          options={SEED_NAMES}
          value={seedName}
          onChange={setSeedName}
        />
        <fieldset>
          <legend>Faults</legend>
          {faults.map(fault => (
            <label key={fault.id}>
              <input
                type="checkbox"
                checked={fault.isOn}
                onChange={() => toggleFault(fault)}
              />{' '}
              {fault.label}
            </label>
          ))}
        </fieldset>
        <button onClick={restartApp}>Restart the app</button>
      </aside>
      <iframe
        ref={frameRef}
        title="Tailslate"
        src={`/?seed=${seedName}`}
        {...VIEWPORTS[viewportName]}
      />
    </>
  );
}

createRoot(document.getElementById('root')).render(<FramePage />);
