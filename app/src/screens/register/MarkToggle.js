import { MARKS } from '#rules/schemas/register.js';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { MARK_LOOKS } from '../../components/markLooks';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { colours, radius, space, tones } from '../../theme';

const THUMB = 56;

/** Three keys for a cold thumb. The chosen one is a solid block, which shows in sun and without its colour. */
export function MarkToggle({ name, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={name} style={styles.keys}>
      {MARKS.map((mark) => {
        const { label, icon, tone } = MARK_LOOKS[mark];
        const { ink } = tones[tone];
        const chosen = mark === value;
        const colour = chosen ? 'onNavy' : 'navy';
        return (
          <Tappable
            key={mark}
            role="radio"
            label={`${label}: ${name}`}
            aria-checked={chosen}
            onPress={() => onChange(mark)}
            style={[
              styles.key,
              value && styles.passedOver,
              chosen && { backgroundColor: ink, borderColor: ink },
            ]}
          >
            <Icon name={icon} colour={colour} />
            <Text variant="meta" colour={colour} style={styles.label}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6, maxWidth: '100%' },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: THUMB + space.xs,
    minHeight: THUMB,
    paddingHorizontal: 2,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colours.navy,
    outlineOffset: 1,
  },
  passedOver: { borderColor: colours.chip, backgroundColor: colours.page },
  label: { fontWeight: '700' },
});
