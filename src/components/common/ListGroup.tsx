import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { ListCell } from './ListCell';
import { SectionTitle } from './SectionTitle';

interface ListGroupProps {
  title?: string;
  footer?: string;
  /** Each child is one row. */
  children: ReactNode;
}

export function ListGroup({ title, footer, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      {rows.map((row, rowIndex) => (
        <ListCell key={row.key} isFirst={rowIndex === 0} isLast={rowIndex === rows.length - 1}>
          {row}
        </ListCell>
      ))}
      {footer !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
