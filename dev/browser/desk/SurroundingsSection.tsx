import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { PLACES, surroundings } from '../surroundings';
import Choice from './Choice';

export default function SurroundingsSection(): ReactElement {
  const { offline, place } = useStore(surroundings);
  return (
    <>
      <fieldset>
        <legend>Position</legend>
        <select
          aria-label="Position"
          value={place}
          onChange={event => surroundings.setState({ place: event.target.value })}>
          <option value="">Ask the browser</option>
          {Object.keys(PLACES).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </fieldset>
      <Choice
        label="Connection"
        choices={{ online: 'Online', offline: 'Offline' }}
        value={offline ? 'offline' : 'online'}
        onChange={value => surroundings.setState({ offline: value === 'offline' })}
      />
    </>
  );
}
