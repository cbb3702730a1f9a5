import type { ColorProp } from 'react-native-android-widget';
import { Box, Heading, Paragraph, Rest, Row, Words, type FaceProps } from './parts';
import { lineHeight, NAME_SIZE, NOTE_SIZE } from './textFit';

const BAR_RADIUS = 4;
const LEAST_BAR = 3;

export function RainSoon(props: FaceProps<'RainSoon'>) {
  const { card, ink, width, height, isWide } = props;
  const fullBar = Math.round(height * (isWide ? 0.34 : 0.24));
  const room = height - lineHeight(NAME_SIZE) - fullBar - lineHeight(NOTE_SIZE);
  const footer = !isWide && card.stamp ? [card.stamp] : card.axis;
  return (
    <Box width={width} height={height}>
      <Heading {...props} />
      {/* Android redraws a widget every half hour at best, so it gives a time and not a count. */}
      <Paragraph
        text={card.clockLine ?? card.line}
        color={ink.text}
        size={isWide ? 21 : 17}
        weight="700"
        width={width}
        height={room}
      />
      <Box flex={1} />
      <Row flexGap={isWide ? 5 : 3}>
        {card.bars.map((bar, index) => (
          <Rest
            key={index}
            height={fullBar}
            justifyContent="flex-end"
            borderRadius={BAR_RADIUS}
            backgroundColor={ink.wash as ColorProp}
          >
            {bar > 0 && (
              <Row
                height={Math.max((fullBar * bar) / 100, LEAST_BAR)}
                borderRadius={BAR_RADIUS}
                backgroundColor={ink.rain as ColorProp}
              />
            )}
          </Rest>
        ))}
      </Row>
      <Row justifyContent="space-between">
        {footer.map((label, index) => (
          <Words key={index} text={label} color={ink.muted} />
        ))}
      </Row>
    </Box>
  );
}
