import { skyShapes } from '../../core/forecast/skyShapes';
import { PAINT_ON_SKY } from '../../theme/looks';
import { Box, Heading, Paragraph, Rest, Row, SkyIcon, Words, type FaceProps } from './parts';
import { lineHeight, NOTE_SIZE } from './textFit';

const SMALL_ICON = 24;

export function Now(props: FaceProps<'Now'>) {
  const { card, ink, width, height, isWide } = props;
  const shapes = card.sky ? skyShapes(card.sky, card.isNight, PAINT_ON_SKY) : [];
  const tempSize = Math.floor(Math.min(width / 4, height / (isWide ? 4 : 4.8), 44));
  const footer = isWide ? '' : card.stamp;
  const room = height - SMALL_ICON - lineHeight(tempSize) - (footer ? lineHeight(NOTE_SIZE) : 0);

  const sentence = (
    <Paragraph
      text={card.sentence}
      color={ink.text}
      size={isWide ? 20 : 15}
      width={width}
      height={room}
    />
  );
  const summary = isWide ? [card.condition, card.range.join('  ')] : card.range;
  const temperature = (
    <Row flexGap={isWide ? 10 : 5}>
      <Words text={card.temp} size={tempSize} weight="700" color={ink.text} />
      <Rest>
        {summary.map((line) => (
          <Words key={line} text={line} size={isWide ? 13 : NOTE_SIZE} color={ink.text} />
        ))}
      </Rest>
      {isWide && <SkyIcon shapes={shapes} size={lineHeight(tempSize)} />}
    </Row>
  );
  return (
    <Box width={width} height={height}>
      <Heading {...props}>{!isWide && <SkyIcon shapes={shapes} size={SMALL_ICON} />}</Heading>
      {isWide ? sentence : temperature}
      <Box flex={1} />
      {isWide ? temperature : sentence}
      {footer && <Words text={footer} color={ink.muted} />}
    </Box>
  );
}
