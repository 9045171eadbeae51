import startCase from 'lodash/startCase.js';
import xor from 'lodash/xor.js';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { SwitchRow } from '@/ui/switch-row';
import { scenario, systemScreen } from './browser-health';

function returnToApp(): void {
  systemScreen.setState({ shown: null });
}

function Switches({
  types,
  on,
  onChange,
}: {
  types: string[];
  on: string[];
  onChange: (on: string[]) => void;
}): ReactNode {
  return (
    <RowGroup>
      {types.map((type) => (
        <SwitchRow
          key={type}
          title={startCase(type.replace(/^HK(Category|Quantity|Data)?|TypeIdentifier/g, ''))}
          value={on.includes(type)}
          onChange={() => onChange(xor(on, [type]))}
        />
      ))}
    </RowGroup>
  );
}

function PermissionSheet({
  types,
  answer,
}: {
  types: string[];
  answer: (allowed: string[]) => void;
}): ReactNode {
  const [chosen, setChosen] = useState(types);
  const finish = (allowed: string[]): void => {
    returnToApp();
    answer(allowed);
  };
  return (
    <Sheet
      visible
      title="Allow Dawnline to read"
      onClose={() => finish([])}
      footer={
        <>
          <Button label="Allow" onPress={() => finish(chosen)} />
          <Button label="Don’t allow" variant="secondary" onPress={() => finish([])} />
        </>
      }
    >
      <Switches types={types} on={chosen} onChange={setChosen} />
    </Sheet>
  );
}

/** The screens that a phone's system would show: its permission sheet, its settings, its app store. */
export function HealthSystemScreens(): ReactNode {
  const { shown } = useStore(systemScreen);
  const { asked, granted } = useStore(scenario);
  if (!shown) return null;
  if (shown.name === 'request') return <PermissionSheet {...shown} />;
  return (
    <Sheet
      visible
      title={shown.name === 'play' ? 'Google Play' : 'System settings'}
      onClose={returnToApp}
      footer={<Button label="Back to Dawnline" onPress={returnToApp} />}
    >
      {shown.name === 'play' ? (
        <Button
          label="Update Health Connect"
          variant="secondary"
          onPress={() => {
            scenario.setState({ availability: 'ready' });
            returnToApp();
          }}
        />
      ) : (
        <Switches
          types={asked}
          on={granted}
          onChange={(on) => scenario.setState({ granted: on })}
        />
      )}
    </Sheet>
  );
}
