import type { MessageContent } from '@/domain/messages';
import type { Translate } from '@/lib/i18n';

/** Returns a message as one line: its text, or the title of its report if it has no text. */
export function getMessagePreview({ text, report }: MessageContent, t: Translate): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return line === '' && report ? t(`report.titles.${report.kind}`) : line;
}
