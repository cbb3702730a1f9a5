/** The interface icons. Each is imported by its own path: the package's root doubles the bundle. */
import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { DatabaseIcon } from 'phosphor-react-native/src/icons/Database';
import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import { TextAlignLeftIcon } from 'phosphor-react-native/src/icons/TextAlignLeft';
import { ThermometerSimpleIcon } from 'phosphor-react-native/src/icons/ThermometerSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { View } from 'react-native';
import { useTheme, type Colors } from '../theme';

const ICONS = {
  airport: AirplaneTiltIcon,
  back: CaretLeftIcon,
  board: SquaresFourIcon,
  calendar: CalendarBlankIcon,
  check: CheckIcon,
  clock: ClockIcon,
  close: XIcon,
  cloud: CloudIcon,
  delete: TrashIcon,
  detail: TextAlignLeftIcon,
  drop: DropIcon,
  edit: PencilSimpleIcon,
  external: ArrowSquareOutIcon,
  forward: CaretRightIcon,
  grip: DotsSixVerticalIcon,
  home: CloudSunIcon,
  layers: StackIcon,
  locate: NavigationArrowIcon,
  look: CircleHalfIcon,
  map: MountainsIcon,
  nerd: ChartLineIcon,
  off: CircleIcon,
  offline: WifiSlashIcon,
  on: CheckCircleIcon,
  pause: PauseIcon,
  pin: MapPinIcon,
  play: PlayIcon,
  radar: DropIcon,
  reset: ArrowCounterClockwiseIcon,
  score: TargetIcon,
  search: MagnifyingGlassIcon,
  settings: GearSixIcon,
  sources: DatabaseIcon,
  sun: SunHorizonIcon,
  temp: ThermometerSimpleIcon,
  unavailable: CloudSlashIcon,
  units: RulerIcon,
  up: ArrowUpIcon,
  warning: WarningIcon,
  wind: WindIcon,
};

export type IconName = keyof typeof ICONS;

export interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof Colors;
  /** For a color that is not a role of the look. */
  color?: string;
  weight?: 'regular' | 'bold' | 'fill';
}

export function Icon({ name, size = 20, tone = 'muted', color, weight }: IconProps) {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors[tone]} weight={weight} />
    </View>
  );
}
