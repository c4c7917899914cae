import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Text } from '../Text';

/** A control between its `label` and its `error` or `hint`. The control is described by `noteId`. */
export function Field({ label, hint, optional, error, noteId, children }) {
  return (
    <View style={styles.field}>
      {label ? (
        <View style={layout.wrap}>
          <Text variant="label">{label}</Text>
          {optional ? <Text variant="meta">Optional</Text> : null}
        </View>
      ) : null}
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle" size={16} colour="bad" style={styles.mark} />
          <Text id={noteId} role="alert" colour="bad" style={layout.fill}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="meta">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: space.xs },
  mark: { marginTop: 2 },
});
