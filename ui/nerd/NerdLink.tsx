import { router } from 'expo-router';
import { ListRow, RowGroup } from '../rows';

/** Home's way into the Nerd tab. */
export function NerdLink() {
  return (
    <RowGroup>
      <ListRow
        icon="nerd"
        label="Nerd tools"
        hint="Charts, climate, forecaster notes and more"
        onPress={() => router.navigate('/nerd')}
      />
    </RowGroup>
  );
}
