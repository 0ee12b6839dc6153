import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';

interface MenuGroupProps {
  title?: string;
  /** Muted text opposite the title. */
  detail?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function MenuGroup({ title, detail, children }: MenuGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionHeader title={title} detail={detail} />}
      <Card variant="list">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
