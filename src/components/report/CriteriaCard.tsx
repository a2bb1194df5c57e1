import { useState } from 'react';
import { View } from 'react-native';

import type { ReportCriterion, ReportSection } from '@/api';
import { AppText, CardList, Icon, ListRow, SkillTile, Touchable } from '@/components/ui';
import { SKILL_STYLES } from '@/constants/skills';
import { type I18n, useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { formatBandEstimate } from '@/domain/bands';
import { joinCaption } from '@/domain/captions';

import { BandChangeBadge } from './BandChangeBadge';
import { ExplanationView } from './ExplanationView';

/** One skill's four criteria. Each expands to its explanation. */
export function CriteriaCard({ section }: { section: ReportSection }) {
  const i18n = useI18n();
  const { skill } = section;
  const sectionOrigin = formatOrigin(i18n, section);

  return (
    <CardList>
      <ListRow
        role="heading"
        leading={<SkillTile skill={skill} />}
        title={i18n.t(`common.skills.${skill}`)}
        subtitle={sectionOrigin}
        trailing={
          <AppText variant="heading" color={SKILL_STYLES[skill].tone}>
            {formatBandEstimate(section)}
          </AppText>
        }
      />
      {section.criteria.map((result) => (
        <CriterionRow key={result.criterion} result={result} sectionOrigin={sectionOrigin} />
      ))}
    </CardList>
  );
}

interface CriterionRowProps {
  result: ReportCriterion;
  /** The row repeats its own source and date only if they differ from these. */
  sectionOrigin: string;
}

function CriterionRow({ result, sectionOrigin }: CriterionRowProps) {
  const { tw } = useTheme();
  const origin = formatOrigin(useI18n(), result);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={isExpanded && tw`pb-4`}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={tw`gap-0.5 py-3`}
      >
        <View style={tw`flex-row items-center gap-2`}>
          <AppText variant="bodyStrong" style={tw`flex-1`}>
            {result.name}
          </AppText>
          <BandChangeBadge change={result.change} />
          <AppText variant="subheading">{formatBandEstimate(result)}</AppText>
        </View>
        <View style={tw`flex-row items-start gap-4`}>
          <AppText variant="caption" color="muted" style={tw`flex-1`}>
            {result.explanation.description}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        </View>
        {origin !== sectionOrigin && <AppText variant="captionStrong">{origin}</AppText>}
      </Touchable>
      {isExpanded && <ExplanationView explanation={result.explanation} />}
    </View>
  );
}

/** Returns "Mentor rated", or "Mentor rated · From 6 Jan" for a band that is carried forward. */
function formatOrigin(
  { t, formatDate }: I18n,
  { source, carriedFrom }: ReportSection | ReportCriterion,
): string {
  return joinCaption(
    t(`common.bandSources.${source}`),
    carriedFrom && t('report.carriedFrom', { date: formatDate(carriedFrom, 'short') }),
  );
}
