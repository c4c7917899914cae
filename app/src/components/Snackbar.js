import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radius, shadows, space } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

const ICONS = { good: 'check-circle', bad: 'alert-circle' };

const readingTime = ({ message, action }) => (action ? 7000 : 3500) + message.length * 50;

/** Speaks a notice and ends it in time. It is not part of Snackbar, which is drawn afresh in each sheet. */
export function useNoticeTime(notice, onDismiss) {
  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(onDismiss, readingTime(notice));
    return () => clearTimeout(timer);
  }, [notice, onDismiss]);
}

export function Snackbar({ notice, atTop, onDismiss }) {
  const insets = useSafeAreaInsets();

  const act = () => {
    onDismiss();
    return notice.action.onPress();
  };
  const place = atTop ? { top: insets.top + space.lg } : { bottom: insets.bottom + space.tabBar + space.xl };

  // The region is always there, because browsers read out only what changes inside one.
  return (
    <View role="status" style={[styles.region, place, notice?.action ? styles.pressable : styles.passive]}>
      {notice && (
        <SlideIn style={[styles.bar, notice.tone === 'bad' && styles.bad]}>
          <View style={styles.words}>
            <Icon
              name={ICONS[notice.tone] ?? 'information'}
              colour={notice.tone === 'bad' ? 'onNavy' : 'gold'}
            />
            <Text variant="label" colour="onNavy" style={styles.message}>
              {notice.message}
            </Text>
          </View>
          {notice.action && <Button small kind="gold" label={notice.action.label} onPress={act} />}
        </SlideIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
  },
  pressable: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: space.dialog,
    padding: 6,
    borderRadius: radius.card,
    backgroundColor: colours.night,
    ...shadows.raised,
  },
  bad: { backgroundColor: colours.bad },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: space.sm },
  message: { flex: 1 },
});
