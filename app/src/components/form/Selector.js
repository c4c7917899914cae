import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Icon } from '../Icon';
import { inputBox } from '../Input';
import { layout } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

/** Looks like a text box, shows what is `chosen`, and opens a picker. */
export function Selector({ label, chosen, placeholder, icon, invalid, disabled, ...rest }) {
  return (
    <Tappable
      label={`${label}: ${chosen || placeholder}`}
      disabled={disabled}
      style={[inputBox({ invalid, disabled }), styles.selector]}
      {...rest}
    >
      <Text variant="input" colour={chosen && !disabled ? 'strong' : 'quiet'} style={layout.fill}>
        {chosen || placeholder}
      </Text>
      <Icon name={icon} colour="quiet" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  selector: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: 10 },
});
