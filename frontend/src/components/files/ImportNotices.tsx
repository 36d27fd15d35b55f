import { NOTICE_KINDS, type ImportNotice } from '@steady-set/core/files/importResult';
import { truncateCodePoints } from '@steady-set/core/text/sanitize';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useFailureText } from './useFailureText';

const MAX_QUOTED_LENGTH = 400;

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
}

export const ImportNotices = memo(function ImportNotices({
  notices,
  maxInlineCount,
}: ImportNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (notices.length === 0) return null;

  const sortedNotices = NOTICE_KINDS.flatMap((kind) =>
    notices.filter((notice) => notice.kind === kind),
  );
  const title = t('files.preview.noticeCount', { count: notices.length });
  const hasOverflow = notices.length > maxInlineCount;
  return (
    <Card testID="import-notices">
      <View className="flex-row items-center gap-2">
        <Icon name="warning" size={20} color="warning" />
        <Text role="heading" variant="notice" className="flex-1">
          {title}
        </Text>
        {hasOverflow && (
          <Button
            testID="import-notices-all"
            variant="link"
            label={t('files.preview.showAll')}
            onPress={() => setIsSheetVisible(true)}
            className="-my-3"
          />
        )}
      </View>
      <View className="gap-1.5">
        {sortedNotices.slice(0, maxInlineCount).map((notice, index) => (
          <NoticeText key={index} notice={notice} />
        ))}
      </View>
      <Sheet
        isFullHeight
        testID="import-notices-sheet"
        title={title}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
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
    </Card>
  );
});
