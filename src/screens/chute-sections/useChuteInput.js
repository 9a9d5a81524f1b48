import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { EMPTY_INPUT } from '../../herd/chute/entryInput.js';
import { discardDraft, saveDraft } from '../../state/drafts.js';
import { useAccount, useHerd } from '../../state/useSession.js';
import { getInputName } from '../../store/chute/jobStorage.js';

/** Makes the app reopen on this screen if it is killed while the screen has focus. */
function useScreenRestoration() {
  const { store } = useAccount();
  const herdId = useHerd().id;
  const { name } = useRoute();
  useFocusEffect(
    useCallback(() => {
      saveDraft(store, herdId, { route: { name } });
      return () => discardDraft(store, herdId);
    }, [store, herdId, name]),
  );
}

/**
 * Returns a zustand store of the entry input (see `EMPTY_INPUT`), which survives a restart. Unlike
 * React state, a store gives handlers the latest keys even when a tag reader outpaces rendering.
 */
export function useChuteInput({ job, savedInput }) {
  const { store } = useAccount();
  const navigation = useNavigation();
  const selection = useRoute().params?.selection;
  const [inputStore] = useState(() => createStore(() => ({ ...EMPTY_INPUT, ...savedInput })));
  const inputName = getInputName(job);
  useScreenRestoration();

  useEffect(
    () => inputStore.subscribe((input) => store.preferences.setValue(inputName, input)),
    [inputStore, store, inputName],
  );

  // The day's list returns the animal that was tapped there.
  useEffect(() => {
    if (!selection) return;
    inputStore.setState({ ...EMPTY_INPUT, ...selection });
    navigation.setParams({ selection: undefined });
  }, [selection, inputStore, navigation]);

  return inputStore;
}
