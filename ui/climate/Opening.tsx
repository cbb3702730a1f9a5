/** How every section opens: one sentence on the color of its news, and its picture beneath. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Headline } from '../../core/climate/words/phrases';
import { DEPARTURE_GRADIENTS, GRADIENT_SLANT, ON_SKY, SPACE } from '../../theme';
import { Card } from '../Card';
import { useAnnouncement } from '../screenReader';
import { Text } from '../Text';

export interface OpeningProps {
  headline: Headline;
  /** Goes above the sentence. */
  control?: ReactNode;
  children?: ReactNode;
}

export function Opening({ headline: { sentence, detail, tone }, control, children }: OpeningProps) {
  useAnnouncement(sentence);
  return (
    <Card isFlush>
      <LinearGradient colors={DEPARTURE_GRADIENTS[tone]} {...GRADIENT_SLANT} style={styles.words}>
        {control}
        <Text testID="climate-sentence" variant="heading" color={ON_SKY.text}>
          {sentence}
        </Text>
        {detail !== '' && (
          <Text variant="small" color={ON_SKY.text}>
            {detail}
          </Text>
        )}
      </LinearGradient>
      {children ? <View style={styles.picture}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { padding: SPACE.xl, gap: SPACE.sm },
  picture: { padding: SPACE.lg, gap: SPACE.md },
});
