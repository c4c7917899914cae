import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatShortDay, localDay, toLocal } from '#rules/dates.js';
import { colours, radius, space, tones } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Padded } from './screenContext';
import { Text } from './Text';

function lastUpdated(updatedAt, now) {
  const { day, time } = toLocal(updatedAt);
  return ` – last updated ${time}${day < localDay(now) ? ` on ${formatShortDay(day)}` : ''}`;
}

/**
 * "Offline – last updated 18:05". Loaded and List draw it themselves.
 * With `onRetry` it says that the device is online and the update failed.
 */
export function OfflineBar({ updatedAt, onRetry }) {
  const padded = useContext(Padded);
  const [now] = useState(Date.now);
  return (
    <View role="status" style={[styles.bar, padded && styles.box]}>
      <Icon name={onRetry ? 'cloud-alert-outline' : 'cloud-off-outline'} size={16} colour="waiting" />
      <Text variant="meta" colour="waiting" style={styles.words}>
        {`${onRetry ? "Couldn't update" : 'Offline'}${updatedAt ? lastUpdated(updatedAt, now) : ''}`}
      </Text>
      {onRetry ? <Button small kind="text" label="Retry" onPress={onRetry} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: tones.waiting.edge,
    backgroundColor: colours.waitingFill,
  },
  box: { borderWidth: 1, borderRadius: radius.small },
  words: { flexShrink: 1, paddingVertical: 7, fontWeight: '600' },
});
