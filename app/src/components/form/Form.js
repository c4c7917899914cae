import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FormContext } from './useField';

/** Holds the fields of a `form` from useForm, under its banner. FormScreen and FormSheet include one. */
export function Form({ form, children }) {
  return (
    <FormContext value={form}>
      <View style={styles.form}>
        {form.problem ? <Banner tone="bad" message={form.problem} /> : null}
        {children}
      </View>
    </FormContext>
  );
}

/** A Button that submits `form`. */
export function SubmitButton({ form, label = 'Save', ...button }) {
  const { submit, submitting, needsNetwork } = form;
  return <Button label={label} busy={submitting} needsNetwork={needsNetwork} onPress={submit} {...button} />;
}

const styles = StyleSheet.create({
  form: { gap: space.lg },
});
