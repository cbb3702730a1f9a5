/** Android's screen for one widget's place and readings. It runs by itself, outside the router. */
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { loadUser } from '../../core/places/savedPlaces';
import { readChoice, type WidgetChoice, type WidgetSetupProps } from '../../core/widgets/choices';
import { FOLLOW_ACTIVE_PLACE } from '../../core/widgets/types';
import { ServicesProvider } from '../../state/services';
import { usePlaces, useSettings } from '../../state/userData';
import { SPACE, useTheme } from '../../theme';
import { RoundButton } from '../buttons';
import { Notice } from '../Notice';
import { PickRow } from '../PickRow';
import { RowGroup } from '../rows';
import { LookProvider } from '../shell/LookProvider';
import { useFontsSettled } from '../shell/useFontsSettled';
import { Text } from '../Text';
import { ReadingList } from './ReadingList';
import { SaveBar } from './SaveBar';

export default function WidgetSetup(props: WidgetSetupProps) {
  const hasFonts = useFontsSettled();
  return (
    <ServicesProvider services={props.services}>
      <SafeAreaProvider>
        <LookProvider>{hasFonts && <SetupPage {...props} />}</LookProvider>
      </SafeAreaProvider>
    </ServicesProvider>
  );
}

function SetupPage(props: WidgetSetupProps) {
  const { services, widgetId, onCancel } = props;
  const { colors } = useTheme();
  const [saved, setSaved] = useState<WidgetChoice | 'reading' | 'unreadable'>('reading');

  useEffect(() => {
    loadUser(services)
      .then(() => readChoice(services, widgetId))
      .then(setSaved, () => setSaved('unreadable'));
  }, [services, widgetId]);

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.page }]}>
      <View style={styles.header}>
        <RoundButton icon="close" label="Cancel" onPress={onCancel} isFloating />
        <Text variant="heading" role="heading" style={styles.fill}>
          Edit widget
        </Text>
      </View>
      {typeof saved === 'object' && <Choices {...props} saved={saved} />}
      {saved === 'unreadable' && (
        <View style={styles.content}>
          <Notice text="Your places could not be read. Close this and try again." />
        </View>
      )}
    </SafeAreaView>
  );
}

function Choices({ saved, hasReadings, onSave }: WidgetSetupProps & { saved: WidgetChoice }) {
  const places = usePlaces();
  const { nerdReadings } = useSettings();
  const [placeId, setPlaceId] = useState(places.find(({ id }) => id === saved.placeId)?.id ?? null);
  const [readings, setReadings] = useState(saved.readings ?? nerdReadings);
  const [status, setStatus] = useState<'editing' | 'saving' | 'failed'>('editing');

  function save() {
    setStatus('saving');
    // A board with the readings of Settings goes on following them.
    const hasOwn = readings.some((id) => !nerdReadings.includes(id));
    onSave({ ...saved, placeId, readings: hasOwn ? readings : null }).catch(() =>
      setStatus('failed'),
    );
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {status === 'failed' && <Notice text="The widget could not be saved. Try again." />}
        <RowGroup title="Place">
          <PickRow
            role="radio"
            label={FOLLOW_ACTIVE_PLACE}
            hint="The one that the app is showing"
            isPicked={placeId === null}
            onPress={() => setPlaceId(null)}
          />
          {places.map(({ id, name }) => (
            <PickRow
              key={id}
              role="radio"
              label={name}
              isPicked={id === placeId}
              onPress={() => setPlaceId(id)}
            />
          ))}
        </RowGroup>
        {hasReadings && <ReadingList title="Readings" picked={readings} onChange={setReadings} />}
      </ScrollView>
      <View style={styles.footer}>
        <SaveBar
          readings={hasReadings ? readings : undefined}
          isBusy={status === 'saving'}
          onSave={save}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.lg },
  footer: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg, gap: SPACE.cards },
});
