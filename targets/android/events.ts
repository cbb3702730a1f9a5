/** What a widget does when the launcher or its setup screen calls. No screen need be mounted. */
import type {
  WidgetConfigurationScreenProps,
  WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import type { WidgetServices } from '../../core/services';
import { withDeadline } from '../../core/waiting';
import { forgetChoice, saveChoice, type WidgetChoice } from '../../core/widgets/choices';
import { refillWidgets } from '../../core/widgets/refill';
import { currentLayout } from './surface';

const SETUP_WAIT_MS = 6000;

export async function handleWidgetEvent(
  services: WidgetServices,
  { widgetAction, widgetInfo, renderWidget }: WidgetTaskHandlerProps,
): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED') return forgetChoice(services, widgetInfo.widgetId);
  renderWidget(await currentLayout(services, widgetInfo));
  // Radar and pictures are made only for widgets in use, so a new one has none yet.
  if (widgetAction === 'WIDGET_ADDED') await refillWidgets(services);
}

export async function finishSetup(
  services: WidgetServices,
  { widgetInfo, renderWidget, setResult }: WidgetConfigurationScreenProps,
  choice: WidgetChoice,
): Promise<void> {
  await saveChoice(services, choice);
  // Timers stop once the screen closes, so the chosen place's weather is fetched first.
  await withDeadline(SETUP_WAIT_MS, () => refillWidgets(services)).catch(() => undefined);
  renderWidget(await currentLayout(services, widgetInfo));
  setResult('ok');
}
