import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LinkedText } from './LinkedText';

const MAX_UNCOLLAPSED_LENGTH = 480;
// Ends at whitespace where there is any, so that no link is cut in two.
const EXCERPT_PATTERN = /^.{1,320}(?=\s)|^.{320}/su;

export function NoticeBody({ body }: { body: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = body.length > MAX_UNCOLLAPSED_LENGTH && EXCERPT_PATTERN.exec(body)?.[0];
  if (!excerpt) return <LinkedText text={body} />;
  return (
    <View>
      <LinkedText text={isExpanded ? body : `${excerpt} …`} />
      <Button
        variant="ghost"
        label={isExpanded ? t('notices.showLess') : t('notices.showMore')}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-mb-2 -ms-4 self-start"
      />
    </View>
  );
}
