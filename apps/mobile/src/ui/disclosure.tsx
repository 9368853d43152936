import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Row } from './row.tsx';
import { space } from './theme.ts';

interface DisclosureProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  initiallyOpen?: boolean;
  children: ReactNode;
}

/** Folds its children away until they are wanted. */
export function Disclosure({ initiallyOpen = false, children, ...row }: DisclosureProps): ReactNode {
  const [open, setOpen] = useState(initiallyOpen);
  return (
    <View>
      <Row
        {...row}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        trailing={<Icon glyph={open ? ChevronUp : ChevronDown} color="muted" />}
      />
      {open && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, paddingTop: space.md } });
