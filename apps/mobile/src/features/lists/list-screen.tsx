import { CATEGORIES } from '@tavola/domain/catalogue';
import { linesOf, type ListItem } from '@tavola/domain/lists';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { common } from '../../i18n/common.ts';
import { useFormat } from '../../i18n/format.ts';
import { useStrings } from '../../i18n/strings.ts';
import { useOpenTab } from '../../navigation/open-tab.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { confirm } from '../../platform/confirm';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { showToast } from '../../ui/toast.tsx';
import { ItemForm } from './item-form.tsx';
import { LineRow } from './line-row.tsx';
import { addItems, deleteItems, deleteList, renameList, useLists } from './list-store.ts';
import { NameForm } from './name-form.tsx';
import { strings } from './strings.ts';

export function ListScreen({ route }: ScreenProps<'List'>): ReactNode {
  const t = useStrings(strings);
  const tCommon = useStrings(common);
  const format = useFormat();
  const openTab = useOpenTab();
  const [sheet, setSheet] = useState<'rename' | 'addItem'>();
  const list = useLists().find(({ id }) => id === route.params.listId);
  if (!list) {
    return (
      <Screen title={tCommon('lists')}>
        <EmptyState
          icon={ShoppingBasket}
          title={t('gone')}
          action={{ label: tCommon('lists'), onPress: () => openTab('Lists') }}
        />
      </Screen>
    );
  }

  const { id, name, items } = list;
  const lines = linesOf(items);
  const checked = items.filter((item) => item.checked);
  const close = (): void => setSheet(undefined);
  const remove = (removed: ListItem[]): void =>
    showToast(t('removed'), { label: tCommon('undo'), onPress: deleteItems(removed) });
  async function removeList(): Promise<void> {
    if (
      !(await confirm({
        title: t('deleteList'),
        message: t('deleteListDetail', { name }),
        confirmLabel: tCommon('delete'),
        destructive: true,
      }))
    )
      return;
    openTab('Lists');
    deleteList(id);
  }

  const actions = (
    <>
      <IconButton icon={Pencil} label={t('rename')} onPress={() => setSheet('rename')} />
      <IconButton icon={Trash} label={t('deleteList')} onPress={() => void removeList()} />
    </>
  );
  const footer = (
    <View style={styles.footer}>
      <Button
        variant="secondary"
        label={t('clearChecked')}
        disabled={checked.length === 0}
        onPress={() => remove(checked)}
        style={styles.action}
      />
      <Button label={t('addItem')} onPress={() => setSheet('addItem')} style={styles.action} />
    </View>
  );
  return (
    <Screen title={name} actions={actions} footer={footer}>
      {lines.length === 0 && (
        <EmptyState
          icon={ShoppingBasket}
          title={t('empty')}
          action={{ label: t('browse'), onPress: () => openTab('Discover') }}
        />
      )}
      <GestureHandlerRootView style={styles.groups}>
        {CATEGORIES.filter((category) => lines.some((line) => line.category === category)).map((category) => (
          <View key={category} role="group" aria-label={format.category(category)}>
            <Text variant="subheading" color="tomato" level={2}>
              {format.category(category)}
            </Text>
            {lines
              .filter((line) => line.category === category)
              .map((line) => (
                <LineRow key={line.key} line={line} onDelete={() => remove(line.items)} />
              ))}
          </View>
        ))}
      </GestureHandlerRootView>
      {sheet && (
        <Sheet open title={t(sheet)} onClose={close} swipeToClose={false}>
          {sheet === 'rename' ? (
            <NameForm
              name={name}
              submitLabel={tCommon('save')}
              onSubmit={(next) => {
                renameList(id, next);
                close();
              }}
            />
          ) : (
            <ItemForm
              onSubmit={(item) => {
                addItems(id, [item]);
                close();
              }}
            />
          )}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.xl },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, paddingHorizontal: space.sm },
});
