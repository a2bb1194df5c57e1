import type { Consent } from '@/api';
import { AppText, Card, ErrorNotice, Notice, SkillTile, SwitchRow } from '@/components/ui';
import { type I18n, useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { SKILL_BY_CONSENT_KIND } from '@/domain/consents';
import { useUpdateConsent } from '@/hooks/useConsents';

interface ConsentCardProps {
  consent: Consent;
  isWithdrawalUnsent: boolean;
}

export function ConsentCard({ consent, isWithdrawalUnsent }: ConsentCardProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const { tw } = useTheme();
  const update = useUpdateConsent(consent);
  const isGranting = update.isPending && update.variables;

  return (
    <Card style={tw`pt-1`}>
      <SwitchRow
        leading={<SkillTile skill={SKILL_BY_CONSENT_KIND[consent.kind]} />}
        title={t(`consents.kinds.${consent.kind}.title`)}
        subtitle={isGranting ? t('consents.status.granting') : formatStatus(i18n, consent)}
        isOn={consent.granted}
        onChange={(isOn) => {
          if (!isGranting) update.mutate(isOn);
        }}
      />
      <AppText variant="caption" color="muted" style={tw`-mt-3`}>
        {t(`consents.kinds.${consent.kind}.description`)}
      </AppText>
      {isWithdrawalUnsent && !update.isPending && (
        <Notice icon="time" message={t('consents.unsentWithdrawal')} />
      )}
      <ErrorNotice error={update.error} />
    </Card>
  );
}

function formatStatus({ t, formatDate }: I18n, consent: Consent): string {
  if (consent.changedAt === null) return t('consents.status.undecided');
  if (consent.textVersion !== consent.currentTextVersion) return t('consents.status.outdated');
  const date = formatDate(consent.changedAt, 'full');
  return t(consent.granted ? 'consents.status.on' : 'consents.status.off', { date });
}
