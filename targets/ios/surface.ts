/** Writes to the app group that the iOS widgets read. */
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';
import { QUANTITIES } from '../../core/quantities';
import { READINGS } from '../../core/widgets/readings';
import { FOLLOW_ACTIVE_PLACE, type WidgetFeed, type WidgetSurface } from '../../core/widgets/types';
import { GROUNDS } from '../inks';
import { READING_SLOTS, timelineEntries } from './props';
import { WIDGETS } from './widgets';

/** Each option's default, in app.config.ts. */
const FOLLOW_APP = 'app';

function offerOptions({ kind, places }: WidgetFeed) {
  WIDGETS[kind].setConfigurationParameterEnum('place', [
    { name: FOLLOW_ACTIVE_PLACE, value: FOLLOW_APP },
    ...places.map(({ id, name }) => ({ name, value: id })),
  ]);
  for (const slot of kind === 'NerdBoard' ? READING_SLOTS : []) {
    WIDGETS[kind].setConfigurationParameterEnum(slot, [
      { name: 'As in Settings', value: FOLLOW_APP },
      ...READINGS.map((id) => ({ name: QUANTITIES[id].name, value: id })),
    ]);
  }
}

/** The extension cannot read the app's own assets. */
async function shareMapboxLogo() {
  const shared = new File(widgetsDirectory, 'mapbox.png');
  if (!shared.exists) {
    const asset = await Asset.fromModule(require('../../assets/mapbox/logo.png')).downloadAsync();
    await new File(asset.localUri!).copy(shared);
  }
  return shared.uri;
}

export const iosSurface: WidgetSurface = {
  async publish(feed) {
    const needsLogo = feed.kind === 'StateMap' && feed.timeline[0]?.shown[0]?.needsMapboxLogo;
    const logo = needsLogo ? await shareMapboxLogo() : undefined;
    WIDGETS[feed.kind].updateTimeline(timelineEntries(feed, logo));
    offerOptions(feed);
  },
  // expo-widgets does not pass on WidgetKit's list of the widgets in use.
  placed: async () => null,
  grounds: GROUNDS,
  pictureFolder: widgetsDirectory,
};
