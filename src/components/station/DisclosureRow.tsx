import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { spacing } from '@/constants/theme';

interface DisclosureRowProps {
  icon: IconName;
  title: string;
  summary: string;
  /** Mounted only while the row is expanded. */
  children: ReactNode;
}

export function DisclosureRow({
  icon,
  title,
  summary,
  children,
}: DisclosureRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        aria-label={`${title}, ${summary}`}
        aria-expanded={isExpanded}
        title={title}
        subtitle={summary}
        leading={<IconTile icon={icon} />}
        accessory={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.ms, padding: 14, paddingTop: spacing.xs },
});
