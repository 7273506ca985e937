import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { CREDITS } from '@/constants/credits';
import { radii } from '@/constants/theme';
import { getNetworkMetadata } from '@/services/transit/metadata';

export function AboutGroups(): ReactElement {
  const { t } = useTranslation('settings');
  const timetableDate = t('about.date', {
    date: new Date(getNetworkMetadata().serviceDate),
    formatParams: { date: { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' } },
  });
  return (
    <>
      <ListGroup title={t('about.title')} footer={t('about.footer')}>
        <ListRow
          title="Strapontin"
          subtitle={t('about.tagline')}
          leading={<Image source={require('@assets/images/icon.png')} style={styles.icon} />}
        />
        <ListRow
          title={t('about.version')}
          trailing={<AppText color="textSecondary">{Constants.expoConfig?.version}</AppText>}
        />
        <ListRow
          title={t('about.timetable')}
          trailing={<AppText color="textSecondary">{timetableDate}</AppText>}
        />
      </ListGroup>
      <ListGroup title={t('credits.title')}>
        {CREDITS.map(({ subject, attribution }) => (
          <ListRow key={subject} title={t(`credits.${subject}`)} subtitle={attribution} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  icon: { width: 48, height: 48, borderRadius: radii.control },
});
