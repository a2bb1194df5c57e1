import { useState } from 'react';
import { FlatList, View } from 'react-native';

import type { DrillSummary } from '@/api';
import { DrillRow } from '@/components/drills/DrillRow';
import { DownloadAllCard } from '@/components/offline/DownloadControls';
import { RemoveDownloadsSheet } from '@/components/offline/RemoveDownloadsSheet';
import {
  CardListItem,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  SectionHeader,
  useScrollProps,
} from '@/components/ui';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { formatByteSize, sumByteSizes } from '@/domain/downloads';
import { useDownloadedDrills, useOutdatedDrills } from '@/hooks/useDownloads';
import type { StackScreenProps } from '@/navigation/types';

export function DownloadsScreen({ navigation }: StackScreenProps<'Downloads'>) {
  const { t, language } = useI18n();
  const { tw } = useTheme();
  const scrollProps = useScrollProps();
  const drills = useDownloadedDrills();
  const outdatedDrills = useOutdatedDrills();
  const [drillsToRemove, setDrillsToRemove] = useState<DrillSummary[] | null>(null);

  const listHeader = (
    <View style={tw`gap-3.5 pb-3.5`}>
      {outdatedDrills.length > 0 && <DownloadAllCard drills={outdatedDrills} />}
      <SectionHeader
        title={t('offline.downloads.total', {
          count: drills.length,
          size: formatByteSize(sumByteSizes(drills), language),
        })}
        action={{ label: t('offline.remove.all'), onPress: () => setDrillsToRemove(drills) }}
      />
    </View>
  );

  return (
    <Screen header={<ScreenHeader title={t('account.menu.downloads')} />}>
      <FlatList
        {...scrollProps}
        data={drills}
        ListHeaderComponent={drills.length > 0 ? listHeader : null}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-download"
            title={t('offline.downloads.emptyTitle')}
            message={t('offline.downloads.emptyMessage')}
            action={{
              label: t('drills.browse'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Drills' }),
            }}
          />
        }
        renderItem={({ item: drill, index }) => (
          <CardListItem index={index} count={drills.length}>
            <DrillRow
              drill={drill}
              statusLabel={formatByteSize(drill.downloadByteSize, language)}
              onPress={() => navigation.navigate('Drill', { drillId: drill.id })}
              accessory={
                <IconButton
                  variant="plain"
                  icon="trash-outline"
                  label={`${t('offline.download.actions.downloaded')}: ${drill.title}`}
                  onPress={() => setDrillsToRemove([drill])}
                />
              }
            />
          </CardListItem>
        )}
      />
      {drillsToRemove && (
        <RemoveDownloadsSheet drills={drillsToRemove} onClose={() => setDrillsToRemove(null)} />
      )}
    </Screen>
  );
}
