import { Link } from 'expo-router';
import { tokenize } from 'linkifyjs';
import { useMemo, type ReactElement } from 'react';
import { Text } from '@/components/ui/Text';

const SAFE_HREF_PATTERN = /^(https?|mailto):/i;

/** A user's text in which web and mail addresses are links. */
export function LinkedText({ text }: { text: string }): ReactElement {
  const tokens = useMemo(() => tokenize(text), [text]);
  return (
    <Text isUserText selectable>
      {tokens.map((token, index) => {
        const href = token.toHref('https');
        if (!token.isLink || !SAFE_HREF_PATTERN.test(href)) return token.toString();
        return (
          <Link key={index} href={href} target="_blank" rel="noreferrer">
            <Text tone="info" className="underline">
              {token.toString()}
            </Text>
          </Link>
        );
      })}
    </Text>
  );
}
