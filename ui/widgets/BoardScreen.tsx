/** The Nerd board picker in Settings. */
import { useState } from 'react';
import { useChangeSettings, useSettings } from '../../state/userData';
import { PushedPage, useLeavePage } from '../Page';
import { Text } from '../Text';
import { ReadingList } from './ReadingList';
import { SaveBar } from './SaveBar';

export function BoardScreen() {
  const [picked, setPicked] = useState(useSettings().nerdReadings);
  const change = useChangeSettings();
  const leave = useLeavePage();
  const save = () => change({ nerdReadings: picked }).then(leave);
  return (
    <PushedPage
      title="Nerd board"
      subtitle="Readings for the widget"
      pinned={<SaveBar readings={picked} onSave={save} />}
    >
      <ReadingList picked={picked} onChange={setPicked} />
      <Text variant="caption" centered>
        To add the widget, press and hold your Home Screen and look for Plainair.
      </Text>
    </PushedPage>
  );
}
