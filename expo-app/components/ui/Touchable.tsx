import { Link, type Href } from 'expo-router';
import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

export interface TouchableProps extends PressableProps {
  /** The screen reader's text. Omit it when the content says it all. */
  label?: string;
  /** Makes it a link. */
  href?: Href;
  ref?: Ref<View>;
}

/** The base of every control: it has a role and shows that it is pressed or disabled. */
export function Touchable({ label, href, className = '', ...props }: TouchableProps): ReactElement {
  const stateClasses = `active:opacity-60 ${props.disabled ? 'opacity-50' : ''}`;
  const pressable = (
    <Pressable
      role={href ? 'link' : 'button'}
      aria-label={label}
      className={`${stateClasses} ${className}`}
      {...props}
    />
  );
  return href ? (
    <Link href={href} asChild>
      {pressable}
    </Link>
  ) : (
    pressable
  );
}
