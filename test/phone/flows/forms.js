import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { z } from 'zod';
import { instant, price, requiredText } from '#rules/schemas/common.js';
import { Button } from '../../../app/src/components/Button';
import { DateTimeField } from '../../../app/src/components/form/DateField';
import { FormSheet } from '../../../app/src/components/form/FormSheet';
import { PriceField, TextField } from '../../../app/src/components/form/TextField';
import { useForm } from '../../../app/src/components/form/useForm';
import { OverlayProvider } from '../../../app/src/components/OverlayProvider';
import { SheetWindow } from '../../../app/src/components/SheetWindow';
import { press, screen, see, type } from '../phone';
import { pick } from '../support/datePicker';

const Stack = createStackNavigator();
const schema = z.object({ title: requiredText('Enter a title'), price, startsAt: instant });
const defaults = { title: 'Rehearsal', price: 0, startsAt: '2027-07-01T09:00:00.000Z' };

function Example({ onSubmit }) {
  const [open, setOpen] = useState(false);
  const form = useForm({ schema, defaults, onSubmit });
  return (
    <>
      <Button label="Edit" onPress={() => setOpen(true)} />
      <FormSheet form={form} title="Session" visible={open} onClose={() => setOpen(false)}>
        <TextField name="title" label="Title" />
        <PriceField name="price" label="Price" currency="GBP" />
        <DateTimeField name="startsAt" label="Starts" timeZone="Asia/Tokyo" />
      </FormSheet>
    </>
  );
}

async function openForm(onSubmit = jest.fn()) {
  render(
    <SafeAreaProvider>
      <OverlayProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Example">{() => <Example onSubmit={onSubmit} />}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </OverlayProvider>
    </SafeAreaProvider>,
  );
  await press('Edit');
  return onSubmit;
}

const pressBack = () => act(async () => void screen.UNSAFE_getAllByType(SheetWindow).at(-1).props.onClose());

test("the phone's own picker chooses a start by the club's clocks", async () => {
  const onSubmit = await openForm();
  await pick('Starts: Thu 1 Jul 2027, 18:00', new Date(2027, 6, 2, 19, 30));
  await see('Fri 2 Jul 2027, 19:30');
  await press('Save');
  expect(onSubmit).toHaveBeenCalledWith({ ...defaults, startsAt: '2027-07-02T10:30:00.000Z' });
});

test('bad input gets its error, keeps what was typed, and is not sent', async () => {
  const onSubmit = await openForm();
  await type('Title', ' ');
  await type('Price', '0.005');
  await press('Save');
  await see('Enter a title');
  await see('Use at most 2 decimal places');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('0.005');
  expect(onSubmit).not.toHaveBeenCalled();
});

test("the server's refusal shows at its field, or else in a banner", async () => {
  const onSubmit = await openForm();
  onSubmit.mockRejectedValueOnce({ message: 'Check the form', fields: { title: 'That title is taken' } });
  await press('Save');
  expect(await screen.findByHintText('That title is taken')).toHaveDisplayValue('Rehearsal');
  expect(screen.queryByText('Check the form')).toBeNull();

  onSubmit.mockRejectedValueOnce({ message: 'The server took too long' });
  await press('Save');
  await see('The server took too long');
});

test('Save pressed twice sends once', async () => {
  const onSubmit = await openForm(jest.fn(() => new Promise(() => {})));
  await press('Save');
  await press('Save');
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('Back closes a sheet, and asks first when that would drop what was typed', async () => {
  await openForm();
  await type('Title', 'Concert');
  await pressBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Concert');

  await pressBack();
  await press('Discard');
  await press('Edit');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Rehearsal');
  await pressBack();
  expect(screen.queryByLabelText('Title')).toBeNull();
});
