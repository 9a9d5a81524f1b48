import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsHerdIncomplete } from '../state/useSession.js';
import { BUSY_DELAY_MS } from '../state/useSubmit.js';
import { PartialHerdError } from '../store/errors.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { layoutStyles } from './Layout.js';
import { Heading, Text } from './Text.js';
import { useColors } from './theme.js';

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 12, paddingVertical: 40, paddingHorizontal: 16 },
});

/** `children` are the buttons for what to do next. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={56} color={useColors().mutedText} />
      <Heading style={layoutStyles.centeredText}>{title}</Heading>
      {message ? (
        <Text variant="muted" style={layoutStyles.centeredText}>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

/** Shows `children`, which say that the herd has no such records, only once that is known. */
export function WhenHerdComplete({ action, children }) {
  if (!useIsHerdIncomplete()) return children;
  return (
    <EmptyState icon="timer-sand" title="Nothing to show so far">
      {action}
    </EmptyState>
  );
}

export function LoadingState() {
  const colors = useColors();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), BUSY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.state}>
      {isSlow ? <ActivityIndicator aria-hidden size="large" color={colors.primary} /> : null}
    </View>
  );
}

/** Renders `children(data)` for a result of `useHerdQuery`. Null data means a missing record. */
export function QueryContent({ query, children }) {
  if (query.error instanceof PartialHerdError) {
    return <EmptyState icon="cloud-download" title="Not ready yet" message={query.error.message} />;
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle"
        title="This could not be shown"
        message="Your records are safe."
      >
        <Button label="Try again" onPress={query.reload} />
      </EmptyState>
    );
  }
  if (query.isLoading) return <LoadingState />;
  if (query.data === null) {
    return (
      <EmptyState
        icon="delete"
        title="This record was deleted"
        message="You can bring it back from Deleted records in Settings."
      />
    );
  }
  return children(query.data);
}
