import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { View, Vibration } from 'react-native';
import { useTable } from 'tinybase/ui-react';
import { useNow } from '../../data/use-now.ts';
import { useStrings } from '../../i18n/strings.ts';
import { announce } from '../../platform/announce';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { space, themedStyles } from '../../ui/theme.ts';
import { strings } from './strings.ts';
import { timerStore } from './timers.ts';

function clockOf(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  return (hours > 0 ? `${hours}:` : '') + new Date(seconds * 1000).toISOString().slice(14, 19);
}

function RunningTimer({ id, name, endsAt }: { id: string; name: string; endsAt: number }): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const seconds = Math.ceil((endsAt - useNow(1000)) / 1000);
  const over = seconds <= 0;
  useEffect(() => {
    if (!over) return;
    announce(`${name}: ${t('over')}`);
    Vibration.vibrate([0, 600, 300, 600]);
  }, [over, name, t]);
  return (
    <View style={styles.timer}>
      <Text variant="heading" tabular color={over ? 'tomato' : 'ink'}>
        {over ? t('over') : clockOf(seconds)}
      </Text>
      <Text variant="small" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <IconButton icon={X} label={t('stop', { name })} onPress={() => timerStore.delRow('timers', id)} />
    </View>
  );
}

/** The running timers, at the foot of every screen. */
export function TimersBar(): ReactNode {
  return Object.entries(useTable('timers', timerStore)).map(([id, { name, endsAt }]) => (
    <RunningTimer key={id} id={id} name={String(name)} endsAt={Number(endsAt)} />
  ));
}

const useStyles = themedStyles((colors) => ({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.gutter,
    backgroundColor: colors.wash,
  },
  name: { flex: 1 },
}));
