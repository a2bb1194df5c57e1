import { type DimensionValue, View } from 'react-native';

import type { ReportSection } from '@/api';
import { AppText, ProgressBar } from '@/components/ui';
import { SKILL_STYLES } from '@/constants/skills';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { formatBand, formatBandEstimate, MAX_BAND } from '@/domain/bands';
import { joinCaption } from '@/domain/captions';

import { BandChangeBadge } from './BandChangeBadge';

/** One skill's band on the scale to 9, with its likely range and a mark at targetBand. */
export function SkillBar({ section, targetBand }: { section: ReportSection; targetBand: number }) {
  const { t, formatDate } = useI18n();
  const { tw } = useTheme();
  const { skill, likelyRange: range, carriedFrom } = section;
  const { tone } = SKILL_STYLES[skill];
  const caption = joinCaption(
    range && range.low < range.high
      ? t('report.chart.likely', { low: formatBand(range.low), high: formatBand(range.high) })
      : t(`common.bandSources.${section.source}`),
    carriedFrom && t('report.carriedFrom', { date: formatDate(carriedFrom, 'short') }),
  );

  return (
    <View accessible style={tw`gap-1`}>
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1 flex-row flex-wrap items-baseline gap-x-2`}>
          <AppText variant="bodyStrong">{t(`common.skills.${skill}`)}</AppText>
          <AppText variant="caption" color="muted" style={tw`shrink`}>
            {caption}
          </AppText>
        </View>
        <BandChangeBadge change={section.change} />
        <AppText variant="subheading">{formatBandEstimate(section)}</AppText>
      </View>
      <View aria-hidden style={tw`h-4 justify-center`}>
        <ProgressBar progress={section.band / MAX_BAND} color={tone} />
        {range && (
          <View
            style={[
              tw`absolute h-full rounded-full opacity-20 bg-${tone}`,
              {
                left: convertToPercent(range.low),
                width: convertToPercent(range.high - range.low),
              },
            ]}
          />
        )}
        <View style={[tw`absolute -ml-px`, { left: convertToPercent(targetBand) }]}>
          <TargetMark />
        </View>
      </View>
    </View>
  );
}

export function TargetMark() {
  const { tw } = useTheme();
  return <View style={tw`h-4 w-[3px] rounded-full bg-text`} />;
}

function convertToPercent(band: number): DimensionValue {
  return `${(band / MAX_BAND) * 100}%`;
}
