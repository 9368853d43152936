import type { Line } from '@tavola/domain/lists';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { common } from '../../i18n/common.ts';
import { useFormat } from '../../i18n/format.ts';
import { useStrings } from '../../i18n/strings.ts';
import { Checkbox } from '../../ui/checkbox.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { space, themedStyles } from '../../ui/theme.ts';
import { checkItems } from './list-store.ts';
import { strings } from './strings.ts';

export function LineRow({ line, onDelete }: { line: Line; onDelete: () => void }): ReactNode {
  const t = useStrings(strings);
  const tCommon = useStrings(common);
  const format = useFormat();
  const styles = useStyles();
  const { unit, counter, checked } = line;
  const name = line.name[format.lang];
  const amountOf = (quantity?: number): string =>
    quantity && unit ? format.amount({ quantity, unit, counter }) : '';
  const detail = format.facts(
    line.checkedQuantity > 0 && t('alreadyChecked', { amount: amountOf(line.checkedQuantity) }),
    format.list([...new Set(line.items.flatMap(({ sourceTitle }) => sourceTitle?.[format.lang] ?? []))]),
  );
  const color = checked ? 'muted' : 'ink';
  const behind = (): ReactNode => (
    <View aria-hidden style={styles.behind}>
      <Text strong color="paper">
        {tCommon('delete')}
      </Text>
    </View>
  );
  return (
    <Swipeable renderRightActions={behind} rightThreshold={80} onSwipeableOpen={onDelete}>
      <View style={styles.row}>
        <Checkbox
          label={`${name} ${amountOf(line.quantity)}`.trim()}
          checked={checked}
          onChange={(next) => checkItems(line.items, next)}
          style={styles.check}
        >
          <View style={styles.words}>
            <Text color={color} style={[styles.name, checked && styles.struck]}>
              {name}
            </Text>
            <Text strong tabular color={color}>
              {amountOf(line.quantity)}
            </Text>
          </View>
          {detail !== '' && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </Checkbox>
        <IconButton icon={X} color="muted" label={t('deleteItem', { name })} onPress={onDelete} />
      </View>
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  check: { flex: 1, paddingVertical: space.sm },
  words: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  behind: { width: 120, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tomato },
}));
