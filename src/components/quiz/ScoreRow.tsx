import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QUESTIONS_PER_SESSION } from '@/models/quiz';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

interface ScoreRowProps {
  label: string;
  score: number;
  icon: IconName;
  colorHex?: string;
  onPress?: () => void;
}

export function ScoreRow({ label, score, icon, colorHex, onPress }: ScoreRowProps): ReactElement {
  const { t } = useTranslation('quiz');
  return (
    <ListRow
      aria-label={t('scoreLabel', { label, score, total: QUESTIONS_PER_SESSION })}
      title={label}
      leading={<IconTile icon={icon} colorHex={colorHex} />}
      trailing={
        <AppText variant="heading">
          {score}/{QUESTIONS_PER_SESSION}
        </AppText>
      }
      accessory={onPress && <Icon name="chevron-forward" color="textSecondary" />}
      onPress={onPress}
    />
  );
}
