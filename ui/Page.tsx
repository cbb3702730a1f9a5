/** The scrolling body of a screen, and the frame of one that is pushed over the tabs. */
import { useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { withDeadline } from '../core/waiting';
import { useServices } from '../state/services';
import { SPACE, useTheme } from '../theme';
import { RoundButton } from './buttons';
import { useClearance } from './clearance';
import { Text } from './Text';
import { LARGE_TEXT_SCALE, TextScaleLimit } from './textScale';

const LONGEST_SPIN_MS = 15_000;

interface ScrollBodyProps {
  top: number;
  bottom: number;
  /** Turns on pull to refresh. */
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

function ScrollBody({ top, bottom, onRefresh, children }: ScrollBodyProps) {
  const { device } = useServices();
  const { colors } = useTheme();
  const [isPulled, setIsPulled] = useState(false);

  async function pull(refresh: () => Promise<unknown>) {
    device.haptic('impact');
    setIsPulled(true);
    // A slow refresh goes on without the spinner, and its section reports a failure.
    await withDeadline(LONGEST_SPIN_MS, refresh).catch(() => undefined);
    setIsPulled(false);
  }

  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isPulled}
            onRefresh={() => pull(onRefresh)}
            progressViewOffset={top}
            tintColor={colors.muted}
            colors={[colors.accent]}
            progressBackgroundColor={colors.card}
          />
        )
      }
    >
      {children}
    </ScrollView>
  );
}

export interface TabPageProps extends Pick<ScrollBodyProps, 'onRefresh' | 'children'> {
  /** The place pill, which floats while the page scrolls under it. */
  pill?: ReactNode;
}

export function TabPage({ pill, ...body }: TabPageProps) {
  const statusBar = useSafeAreaInsets().top;
  const { top, belowPlacePill, aboveTabDock } = useClearance();
  const contentTop = pill ? belowPlacePill : top + SPACE.md;
  return (
    <View style={[styles.page, { paddingTop: statusBar }]}>
      {pill}
      <ScrollBody top={contentTop - statusBar} bottom={aboveTabDock + SPACE.sm} {...body} />
    </View>
  );
}

export interface PushedPageProps extends Pick<ScrollBodyProps, 'onRefresh' | 'children'> {
  title: string;
  /** Usually the place's name. */
  subtitle?: string;
  /** Stays in view under the title, such as a search field. */
  pinned?: ReactNode;
  /** When it changes, the body starts again at its top. */
  bodyKey?: string;
}

/** Goes back, unless the user already has, as they may while a request is under way. */
export function useLeavePage() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

export function PushedPage({ title, subtitle, pinned, bodyKey, ...body }: PushedPageProps) {
  const { top, bottom } = useClearance();
  const leave = useLeavePage();
  // An Android app that draws edge to edge is not resized for the keyboard, so both need the padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <TextScaleLimit value={LARGE_TEXT_SCALE}>
        <View style={styles.header}>
          <RoundButton icon="back" label="Back" onPress={leave} isFloating />
          <View style={styles.page}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
          </View>
        </View>
        {pinned}
      </TextScaleLimit>
      <ScrollBody key={bodyKey} top={SPACE.sm} bottom={bottom + SPACE.lg} {...body} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, gap: SPACE.cards },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
});
