import { setStringAsync } from 'expo-clipboard';
import { useSnackbar } from './useSnackbar';

/** Gives `copy(text, what)`, which puts the text on the clipboard and says so, as in "Link copied". */
export function useCopy() {
  const snackbar = useSnackbar();
  return async (text, what) => {
    if (await setStringAsync(text)) snackbar(`${what} copied`, { tone: 'good' });
    else snackbar("That couldn't be copied. Select it and copy it by hand", { tone: 'bad' });
  };
}
