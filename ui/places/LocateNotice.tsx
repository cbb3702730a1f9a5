import type { LocateOutcome } from '../../core/places/devicePlace';
import { useServices } from '../../state/services';
import { Notice } from '../Notice';

/** Says why the phone's location could not be used. */
export function LocateNotice({ outcome }: { outcome: LocateOutcome | null }) {
  const { device } = useServices();
  if (!outcome || outcome.kind === 'found') return null;
  if (outcome.kind === 'failed') return <Notice text={outcome.problem} />;
  const openSettings = { label: 'Allow', onPress: device.openSystemSettings };
  return (
    <Notice
      text="Plainair is not allowed to use your location"
      action={outcome.isBlocked ? openSettings : undefined}
    />
  );
}
