import {
  ImageWidget,
  OverlapWidget,
  type ColorProp,
  type ImageWidgetSource,
} from 'react-native-android-widget';
import { MAP_PICTURE } from '../../core/widgets/types';
import { INKS } from '../inks';
import { Box, Heading, Rest, Row, Words, type FaceProps } from './parts';
import { fittingSize, lineHeight, NAME_SIZE } from './textFit';

const TITLE_SIZE = 19;
const LOGO = { imageWidth: 65, imageHeight: 17 };
const PIN_SIZE = 11;
/** The longest credit's width. */
const WORDS_WIDTH = 124;
const WORDS_HEIGHT = lineHeight(NAME_SIZE) + lineHeight(TITLE_SIZE) + LOGO.imageHeight;

const scaleToFit = (width: number, height: number) =>
  Math.min(width / MAP_PICTURE.width, height / MAP_PICTURE.height);

/** The words go beside the picture or around it, whichever leaves it larger. */
export function StateMap(props: FaceProps<'StateMap'>) {
  const { card, ink, width, height } = props;
  const beside = scaleToFit(width - WORDS_WIDTH, height);
  const between = scaleToFit(width, height - WORDS_HEIGHT);
  const titleWidth = beside > between ? WORDS_WIDTH : width;
  const titleSize = fittingSize(card.state, TITLE_SIZE, titleWidth, lineHeight(TITLE_SIZE));
  const title = <Words text={card.state} size={titleSize} weight="700" color={ink.text} />;
  const logo = card.needsMapboxLogo && (
    <ImageWidget image={require('../../assets/mapbox/logo.png')} {...LOGO} />
  );

  if (beside > between) {
    return (
      <Row height={height}>
        <Rest height={height}>
          <Heading {...props} isWide={false} />
          {title}
          <Words text={card.stamp} color={ink.muted} />
          <Box flex={1} />
          {logo}
          {card.credits.map((credit) => (
            <Words key={credit} text={credit} color={ink.muted} />
          ))}
        </Rest>
        <Picture {...props} scale={beside} />
      </Row>
    );
  }
  return (
    <Box width={width} height={height}>
      <Heading {...props} isWide />
      {title}
      <Row height={0} flex={1} justifyContent="center">
        <Picture {...props} scale={between} />
      </Row>
      <Row justifyContent="center" flexGap={6}>
        {logo}
        <Words text={card.credits.join(' · ')} color={ink.muted} />
      </Row>
    </Box>
  );
}

function Picture({
  card: { picture, pin },
  look,
  scale,
}: FaceProps<'StateMap'> & { scale: number }) {
  const width = Math.floor(MAP_PICTURE.width * scale);
  const height = Math.floor(MAP_PICTURE.height * scale);
  return (
    <OverlapWidget style={{ width, height }}>
      {/* The library reads file addresses too, though its type leaves them out. */}
      <ImageWidget
        image={picture[look] as ImageWidgetSource}
        imageWidth={width}
        imageHeight={height}
      />
      {pin && (
        <Box
          width={PIN_SIZE}
          height={PIN_SIZE}
          marginLeft={pin.x * scale - PIN_SIZE / 2}
          marginTop={pin.y * scale - PIN_SIZE / 2}
          borderRadius={PIN_SIZE / 2}
          borderWidth={2}
          borderColor={INKS.dark.text as ColorProp}
          backgroundColor={INKS.light.text as ColorProp}
        />
      )}
    </OverlapWidget>
  );
}
