import { minBy, omit } from 'es-toolkit';
import { createContext, useEffect, useMemo, useRef } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { Button } from './Button.js';
import { ErrorText } from './ErrorText.js';
import { layoutStyles, Row } from './Layout.js';
import { Screen } from './Screen.js';
import { ScrollBody } from './ScrollBody.js';
import { SIZES } from './theme.js';

/** Gives fields the record type that describes them, and the layout tracking of their form. */
export const FormLayoutContext = createContext(null);

/** Scrolls the focused field, or the first one with an error, into the visible part of the form. */
function useFieldScrolling(form) {
  const scrollRef = useRef(null);
  const view = useRef({ fieldLayouts: new Map(), focusedName: null, offset: 0, height: 0 });
  const { errors } = useFormState({ control: form.control });
  const errorNames = Object.keys(errors).join();

  const tracking = useMemo(() => {
    function revealField(name) {
      const { fieldLayouts, offset, height } = view.current;
      const field = fieldLayouts.get(name);
      if (!field) return;
      const lowestOffset = field.y + field.height + SIZES.touchTarget - height;
      const y = Math.min(Math.max(offset, lowestOffset), field.y - SIZES.gap);
      if (y !== offset) scrollRef.current?.scrollTo({ y });
    }
    return {
      revealField,
      setFieldLayout: (name, layout) => view.current.fieldLayouts.set(name, layout),
      setFocusedField: (name) => {
        view.current.focusedName = name;
      },
      onScroll: ({ nativeEvent }) => {
        view.current.offset = nativeEvent.contentOffset.y;
      },
      // The scroll view shrinks when the keyboard opens.
      onLayout: ({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        revealField(view.current.focusedName);
      },
    };
  }, []);

  useEffect(() => {
    const { fieldLayouts } = view.current;
    const names = errorNames.split(',').filter((name) => fieldLayouts.has(name));
    tracking.revealField(minBy(names, (name) => fieldLayouts.get(name).y));
  }, [errorNames, tracking]);

  return { scrollRef, tracking, formError: errors.root?.message };
}

/**
 * A screen of fields above a navy Save pill. `state` is from `useRecordForm`, or
 * `{ form, ...useSubmit(form, onSubmit) }` for a form that saves no record.
 */
export function FormScreen({
  state,
  submitLabel = 'Save',
  submitIcon = 'check',
  submitVariant,
  secondaryAction,
  children,
  ...screenProps
}) {
  const { form, table, submit, isSubmitting } = state;
  const { scrollRef, tracking, formError } = useFieldScrolling(form);
  const layout = useMemo(() => ({ table, ...tracking }), [table, tracking]);
  // A change of `formState` would render every field again. Each subscribes to its own part.
  const formMethods = omit(form, ['formState']);
  const footer = (
    <>
      <ErrorText message={formError} />
      <Row>
        {secondaryAction}
        <Button
          label={submitLabel}
          icon={submitIcon}
          variant={submitVariant}
          isBusy={isSubmitting}
          onPress={submit}
          style={layoutStyles.fill}
        />
      </Row>
    </>
  );
  return (
    <Screen footer={footer} {...screenProps}>
      <FormProvider {...formMethods}>
        <FormLayoutContext value={layout}>
          <ScrollBody
            ref={scrollRef}
            onScroll={tracking.onScroll}
            onLayout={tracking.onLayout}
            scrollEventThrottle={50}
          >
            {children}
          </ScrollBody>
        </FormLayoutContext>
      </FormProvider>
    </Screen>
  );
}
