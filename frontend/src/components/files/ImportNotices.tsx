import { NOTICE_KINDS, type ImportNotice } from '@steady-set/core/files/importResult';
import { truncateCodePoints } from '@steady-set/core/text/sanitize';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useFailureText } from './useFailureText';

const MAX_QUOTED_LENGTH = 400;

function sortNotices(notices: readonly ImportNotice[]): ImportNotice[] {
  return NOTICE_KINDS.flatMap((kind) => notices.filter((notice) => notice.kind === kind));
}

function NoticeText({ notice }: { notice: ImportNotice }): ReactElement {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  const { kind, subject, lineNumber = 0, field, failure, original = '', result = '' } = notice;
  const quotedText = truncateCodePoints(original, MAX_QUOTED_LENGTH);
  return (
    <Text testID="import-notice" variant="label" tone="secondary">
      {subject ? <Text variant="control">{`${subject} · `}</Text> : null}
      {t(`files.notices.${kind}`, {
        line: lineNumber,
        field: field ? t(`files.fields.${field}`) : '',
        cause: failure ? getFailureText(failure) : '',
        original: quotedText === original ? original : `${quotedText}…`,
        result,
      })}
    </Text>
  );
}

interface ImportNoticesProps {
  notices: readonly ImportNotice[];
  /** Above this count, a sheet holds the full list. */
  maxInlineCount: number;
  onShowAll: () => void;
}

export function ImportNotices({
  notices,
  maxInlineCount,
  onShowAll,
}: ImportNoticesProps): ReactElement | null {
  const { t } = useTranslation();

  if (notices.length === 0) return null;

  const hasOverflow = notices.length > maxInlineCount;
  return (
    <Card testID="import-notices">
      <View className="flex-row items-center gap-2">
        <Icon name="warning" size={20} color="warning" />
        <Text
          role="heading"
          variant="notice"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="flex-1"
        >
          {t('files.preview.noticeCount', { count: notices.length })}
        </Text>
        {hasOverflow && (
          <Button
            testID="import-notices-all"
            variant="link"
            label={t('files.preview.showAll')}
            onPress={onShowAll}
            className="-my-3"
          />
        )}
      </View>
      <View className="gap-1.5">
        {sortNotices(notices)
          .slice(0, maxInlineCount)
          .map((notice, index) => (
            <NoticeText key={index} notice={notice} />
          ))}
      </View>
    </Card>
  );
}

interface NoticeSheetProps {
  notices: readonly ImportNotice[];
  isVisible: boolean;
  onClose: () => void;
}

export function NoticeSheet({ notices, ...sheetProps }: NoticeSheetProps): ReactElement {
  const { t } = useTranslation();
  const sortedNotices = useMemo(() => sortNotices(notices), [notices]);
  return (
    <Sheet
      {...sheetProps}
      isFullHeight
      testID="import-notices-sheet"
      title={t('files.preview.noticeCount', { count: notices.length })}
    >
      <FlatList
        data={sortedNotices}
        renderItem={({ item }) => <NoticeText notice={item} />}
        initialNumToRender={24}
        tabIndex={0}
        indicatorStyle="white"
        contentContainerClassName="gap-3 pb-4"
      />
    </Sheet>
  );
}
