/** The two ways in which Android starts the app for a widget: to redraw it, and to set it up. */
import { Suspense, type ComponentType } from 'react';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';
import type { Services } from '../../core/services';
import type { WidgetSetupProps } from '../../core/widgets/choices';

/** Registering loads no widget code, and iOS never calls either. */
export function registerAndroidWidgets(services: Services, Setup: ComponentType<WidgetSetupProps>) {
  registerWidgetTaskHandler(async (event) => {
    try {
      await (await import('./events')).handleWidgetEvent(services, event);
    } catch {
      // The widget keeps its last picture. A task that rejects would hold its worker until it times out.
    }
  });

  registerWidgetConfigurationScreen((screen) => (
    <Suspense>
      <Setup
        services={services}
        widgetId={screen.widgetInfo.widgetId}
        hasReadings={screen.widgetInfo.widgetName === 'NerdBoard'}
        onSave={async (choice) => (await import('./events')).finishSetup(services, screen, choice)}
        onCancel={() => screen.setResult('cancel')}
      />
    </Suspense>
  ));
}
