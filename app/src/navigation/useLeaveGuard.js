import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { DISCARD_QUESTION, useConfirm } from '../components/useConfirm';
import { askBeforeClosing } from '../utils/browserTabs';

/**
 * While `dirty`, asks before the screen is left: by Back, a club switch, a link, or closing the browser tab.
 * `wording` replaces parts of the question.
 */
export function useLeaveGuard(dirty, wording) {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(Boolean(dirty), async ({ data }) => {
    if (await confirm({ ...DISCARD_QUESTION, ...wording })) navigation.dispatch(data.action);
  });

  useEffect(() => (dirty ? askBeforeClosing() : undefined), [dirty]);
}
