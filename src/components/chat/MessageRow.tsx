import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { ReportRow } from '@/components/report/ReportRow';
import { AppText, Badge, CardList } from '@/components/ui';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { ThreadRow } from '@/domain/thread-rows';

import { FailedMessageActions, MessageStatusLine } from './MessageStatusLine';
import { Quote } from './Quote';
import { formatDayLabel } from './date-labels';

export function MessageRow({ row, partnerName }: { row: ThreadRow; partnerName: string }) {
  const i18n = useI18n();
  const { tw } = useTheme();
  const { text, quotedText, report, status } = row;
  const isOwn = status !== 'received';
  const textLabel = isOwn ? i18n.t('chat.list.previews.own', { text }) : `${partnerName}: ${text}`;

  return (
    <View style={tw`gap-1 pt-1 ${isOwn ? 'items-end' : 'items-start'}`}>
      {row.isFirstOfDay && (
        <Badge
          tone="muted"
          label={formatDayLabel(row.createdAt, i18n)}
          style={tw`my-2 self-center`}
        />
      )}
      {(text !== '' || quotedText !== null) && (
        <Bubble isOwn={isOwn}>
          {quotedText !== null && (
            <View style={tw`-mx-1.5 -mt-0.5`}>
              <Quote text={quotedText} />
            </View>
          )}
          {text !== '' && (
            <View accessible role="group" aria-label={textLabel}>
              <AppText selectable color={isOwn ? 'onSolid' : 'text'}>
                {text}
              </AppText>
            </View>
          )}
        </Bubble>
      )}
      {report && (
        <View style={tw`w-70 max-w-full`}>
          <CardList>
            <ReportRow report={report} />
          </CardList>
        </View>
      )}
      {status === 'failed' ? (
        <FailedMessageActions row={row} />
      ) : (
        row.isLastOfGroup && <MessageStatusLine status={status} createdAt={row.createdAt} />
      )}
    </View>
  );
}

export function Bubble({ isOwn, children }: PropsWithChildren<{ isOwn: boolean }>) {
  const { tw } = useTheme();
  const sideClasses = isOwn
    ? 'rounded-br-md bg-primary'
    : 'rounded-bl-md border border-border bg-surface';
  return (
    <View style={tw`max-w-[82%] gap-2 rounded-[18px] px-3.5 py-2.5 ${sideClasses}`}>
      {children}
    </View>
  );
}
