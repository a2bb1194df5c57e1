import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { memo, type ReactElement, useRef } from 'react';
import { SectionList, View } from 'react-native';

import type { DrillSection, DrillSummary } from '@/api';
import { DownloadButton } from '@/components/offline/DownloadControls';
import { MustBadge } from '@/components/report/MustBadge';
import { CardListItem, SectionHeader, useScrollProps } from '@/components/ui';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { buildDraftKey } from '@/domain/attempt-target';
import { CRITERIA } from '@/domain/criteria';
import { formatByteSize } from '@/domain/downloads';
import { hasTarget } from '@/domain/local-progress';
import { useDownloadState } from '@/hooks/useDownloads';
import { useHasDraft } from '@/hooks/useDrillDraft';
import { useQueuedTargets } from '@/hooks/useUploadQueue';

import { DrillRow } from './DrillRow';

interface DrillSectionListProps {
  sections: DrillSection[];
  header: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function DrillSectionList({
  sections,
  header,
  emptyState,
  onRefresh,
}: DrillSectionListProps) {
  const { tw } = useTheme();
  const scrollProps = useScrollProps(onRefresh);
  const listRef = useRef<SectionList<DrillSummary, DrillSection>>(null);
  useScrollToTop(listRef);

  return (
    <SectionList
      {...scrollProps}
      ref={listRef}
      sections={sections.map((section) => ({
        ...section,
        key: section.criterion,
        data: section.drills,
      }))}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<View style={tw`gap-3.5`}>{header}</View>}
      ListEmptyComponent={emptyState}
      renderSectionHeader={({ section }) => (
        <View style={tw`pb-3.5 pt-3`}>
          <SectionHeader
            title={CRITERIA[section.criterion].name}
            badge={section.must && <MustBadge />}
          />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardListItem index={index} count={section.drills.length}>
          <CatalogueRow drill={item} />
        </CardListItem>
      )}
    />
  );
}

const CatalogueRow = memo(function CatalogueRow({ drill }: { drill: DrillSummary }) {
  const navigation = useNavigation();
  return (
    <DrillRow
      drill={drill}
      statusLabel={useLocalStatusLabel(drill)}
      accessory={<DownloadButton drill={drill} />}
      onPress={() => navigation.navigate('Drill', { drillId: drill.id })}
    />
  );
});

/** Describes what this phone knows about drill and the server does not. */
function useLocalStatusLabel(drill: DrillSummary): string | undefined {
  const { t, language } = useI18n();
  const { status } = useDownloadState([drill]);
  const hasDraft = useHasDraft(buildDraftKey({ kind: 'drill', drillId: drill.id }));
  const isQueued = hasTarget(useQueuedTargets(), 'drill', drill.id);

  if (status === 'downloading') return formatByteSize(drill.downloadByteSize, language);
  if (status === 'failed') return t('offline.download.statuses.failed');
  if (hasDraft) return t('drills.inProgress');
  return isQueued ? t('account.menu.uploads') : undefined;
}
