import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';

interface EmptyStateProps {
  /** A large round `IconTile`, or an illustration. */
  image: ReactNode;
  title: string;
  message?: string;
  /** The next action. */
  children?: ReactNode;
}

/** An empty, failed, denied or unavailable state, centered in the remaining space. */
export function EmptyState({ image, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap={16} style={styles.container}>
      {image}
      <Column gap={8} style={styles.fullWidth}>
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        ) : null}
      </Column>
      {children ? (
        <Column gap={10} style={styles.fullWidth}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  const colors = useColors();
  return (
    <Column gap={12} style={styles.container}>
      <ActivityIndicator aria-label={label} color={colors.primary} size="large" />
      <Text color="textMuted" isCentered>
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 24,
  },
  fullWidth: { alignSelf: 'stretch' },
});
