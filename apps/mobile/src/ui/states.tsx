import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { common } from '../i18n/common.ts';
import { useStrings } from '../i18n/strings.ts';
import { Button } from './button.tsx';
import { Icon, type Glyph } from './icon.tsx';
import type { Action } from './notice.tsx';
import { Text } from './text.tsx';
import { radius, space, themedStyles, useColors } from './theme.ts';

export function LoadingState({ message }: { message?: string }): ReactNode {
  const t = useStrings(common);
  return (
    <View role="status" style={useStyles().state}>
      <ActivityIndicator aria-hidden size="large" color={useColors().tomato} />
      <Text color="muted" center>
        {message ?? t('loading')}
      </Text>
    </View>
  );
}

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.plate}>
        <View style={styles.well}>
          <Icon glyph={icon} size={30} color="cobalt" />
        </View>
      </View>
      <Text variant="heading" level={2} center>
        {title}
      </Text>
      {message ? (
        <Text color="muted" center style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

export function ErrorState({ message, onRetry }: { message: string; onRetry: () => void }): ReactNode {
  const t = useStrings(common);
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('failedTitle')}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.gutter,
  },
  plate: {
    padding: space.md,
    marginBottom: space.md,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.cobalt,
    backgroundColor: colors.card,
  },
  well: { padding: space.gutter, borderRadius: radius.round, borderWidth: 1, borderColor: colors.rule },
  message: { maxWidth: 340 },
  action: { marginTop: space.md },
}));
