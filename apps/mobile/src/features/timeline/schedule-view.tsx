import type { Timeline } from '@tavola/domain/coaching';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '../../data/use-now.ts';
import { useFormat } from '../../i18n/format.ts';
import { useStrings } from '../../i18n/strings.ts';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { space, themedStyles, courseColor, useColors } from '../../ui/theme.ts';
import { entriesOf, type Entry } from './entries.ts';
import { strings } from './strings.ts';
import { TaskDetails } from './task-details.tsx';

/** A slim lane for each dish, with a bar wherever it has a task under way. */
function Lanes({ timeline, entry }: { timeline: Timeline; entry: Entry }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.lanes}>
      {timeline.dishes.map(({ recipeId, course }) => (
        <View key={recipeId} style={styles.lane}>
          <View style={styles.track} />
          {entry.running.includes(recipeId) && (
            <View
              style={[
                styles.bar,
                { backgroundColor: colors[courseColor[course]] },
                entry.kind === 'task' && entry.task.dish === recipeId ? styles.begins : styles.continues,
              ]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

export function ScheduleView({ timeline }: { timeline: Timeline }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const styles = useStyles();
  const entries = entriesOf(timeline, useNow(20_000));
  const titlesOf = (ids: string[]): string =>
    format.list(
      timeline.dishes.filter(({ recipeId }) => ids.includes(recipeId)).map(({ shortTitle }) => shortTitle),
    );
  return (
    <View>
      {entries.map((entry, position) => (
        <View key={entry.key}>
          {format.day(entry.atMs) !== format.day(entries[position - 1]?.atMs ?? 0) && (
            <Text variant="heading" level={2} style={styles.day}>
              {format.day(entry.atMs)}
            </Text>
          )}
          <View style={styles.row}>
            <Text
              variant="small"
              strong
              tabular
              color={entry.kind === 'task' ? 'muted' : 'tomato'}
              style={styles.clock}
            >
              {entry.kind === 'now' ? t('now') : format.time(entry.atMs)}
            </Text>
            <Lanes timeline={timeline} entry={entry} />
            <View style={styles.body}>
              {entry.kind === 'task' && <TaskDetails timeline={timeline} task={entry.task} />}
              {entry.kind === 'now' && <View style={styles.now} />}
              {entry.kind === 'sitting' && (
                <Card style={styles.sitting}>
                  <Text variant="subheading" color="tomato">
                    {t('serve')}
                  </Text>
                  <Text variant="small">{titlesOf(entry.dishes)}</Text>
                </Card>
              )}
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  day: { paddingVertical: space.md },
  row: { flexDirection: 'row', gap: space.sm },
  clock: { minWidth: 42, paddingTop: 3 },
  lanes: { flexDirection: 'row', gap: 5 },
  lane: { width: 7 },
  track: { position: 'absolute', top: 0, bottom: 0, left: 3, width: 1, backgroundColor: colors.rule },
  bar: { flex: 1 },
  begins: { marginTop: 6, borderRadius: 4 },
  continues: { opacity: 0.45 },
  body: { flex: 1, paddingLeft: space.xs, paddingBottom: space.lg },
  now: { height: 2, marginTop: 13, backgroundColor: colors.tomato },
  sitting: { gap: 0 },
}));
