export { WidgetLanding as default } from '../ui/widgets/WidgetLanding';
