import { mapAndPlaceCredits, WEATHER_CREDITS } from '../../core/credits';
import { useServices } from '../../state/services';
import { PushedPage } from '../Page';
import { RowGroup } from '../rows';
import { Text } from '../Text';
import { LinkRow } from './LinkRow';

export function SourcesScreen() {
  const { mapboxToken } = useServices();
  const groups = {
    Weather: WEATHER_CREDITS,
    'Map and places': mapAndPlaceCredits(mapboxToken !== null),
  };
  return (
    <PushedPage title="Data sources">
      {Object.entries(groups).map(([title, links]) => (
        <RowGroup key={title} title={title}>
          {links.map((link) => (
            <LinkRow key={link.url} link={link} />
          ))}
        </RowGroup>
      ))}
      <Text variant="caption" centered>
        Your phone fetches weather and terrain directly, and the rest comes with the app. None of
        these sources endorses Plainair.
      </Text>
    </PushedPage>
  );
}
