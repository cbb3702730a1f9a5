import 'react-native-svg';

// Phosphor's icons are imported as source, which passes a prop that Svg's types leave out.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
