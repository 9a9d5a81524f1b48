import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { debounce } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { EMPTY_INPUT, isInputEmpty } from '../../herd/chute/entryInput.js';
import { discardDraft, saveDraft } from '../../state/drafts.js';
import { useAccount, useHerd } from '../../state/useSession.js';
import { getInputName } from '../../store/chute/jobStorage.js';

// A durable write for each key would queue ahead of the lookup that shows the card.
const INPUT_SAVE_DELAY_MS = 500;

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

  useEffect(() => {
    const saveInput = debounce((input) => {
      if (isInputEmpty(input)) store.preferences.removeValue(inputName);
      else store.preferences.setValue(inputName, input);
    }, INPUT_SAVE_DELAY_MS);
    const unsubscribe = inputStore.subscribe(saveInput);
    const appStateSubscription = AppState.addEventListener('change', saveInput.flush);
    return () => {
      saveInput.flush();
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [inputStore, store, inputName]);

  // The day's list returns the animal that was tapped there.
  useEffect(() => {
    if (!selection) return;
    inputStore.setState({ ...EMPTY_INPUT, ...selection });
    navigation.setParams({ selection: undefined });
  }, [selection, inputStore, navigation]);

  return inputStore;
}
