import { useNavigation } from '@react-navigation/native';
import { Children, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, shadows, space } from '../../theme';
import { useOnline } from '../../utils/online';
import { Banner } from '../Banner';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { SubmitButton } from './Form';
import { FormContext } from './useField';

function useSaveInHeader({ submit, submitting, needsNetwork }, label) {
  const navigation = useNavigation();
  // Setting options redraws the screen, so they must not depend on a function that each drawing remakes.
  const latest = useRef(submit);
  useLayoutEffect(() => {
    latest.current = submit;
  });
  useLayoutEffect(() => {
    const form = { submit: () => latest.current(), submitting, needsNetwork };
    navigation.setOptions({
      headerRight: () => <SubmitButton small kind="gold" form={form} label={label} style={styles.save} />,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, label, submitting, needsNetwork]);
}

function noticeFor(form, online) {
  if (form.needsNetwork && !online) {
    const message = "You're offline. You can save when you're back online.";
    return <Banner tone="waiting" icon="cloud-off-outline" message={message} />;
  }
  return form.problem ? <Banner tone="bad" message={form.problem} /> : null;
}

/** A Screen of FormSections for a `form` from useForm, with the gold `saveLabel` in the header. */
export function FormScreen({ form, saveLabel = 'Save', children, ...screen }) {
  const online = useOnline();
  useSaveInHeader(form, saveLabel);
  return (
    <FormContext value={form}>
      <Screen top={noticeFor(form, online)} {...screen}>
        {children}
      </Screen>
    </FormContext>
  );
}

/** A card of fields under a tinted band with its `title`. `hint` is a line above the fields. */
export function FormSection({ title, hint, children }) {
  return (
    <View style={styles.section}>
      {title ? (
        <Text heading variant="band" style={styles.band}>
          {title}
        </Text>
      ) : null}
      <View style={styles.fields}>
        {hint ? <Text colour="quiet">{hint}</Text> : null}
        {children}
      </View>
    </View>
  );
}

/** Fields side by side, or one above another where each would be narrower than `least`. */
export function FieldRow({ least = 130, children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { flexBasis: least }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  save: { minWidth: 72 },
  section: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colours.card, ...shadows.card },
  band: { paddingHorizontal: space.card, paddingVertical: 10, backgroundColor: colours.band },
  fields: { gap: space.lg, padding: space.card },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
});
