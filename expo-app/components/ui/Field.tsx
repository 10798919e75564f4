import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  className?: string;
}

export function getInputClasses(error?: string | null): string {
  return `min-h-12 rounded-xl border bg-surface px-3 py-2.5 ${error ? 'border-danger' : 'border-outline'}`;
}

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={15} tone="danger" />
      <Text variant="caption" tone="danger" className="min-w-0 flex-1">
        {message}
      </Text>
    </View>
  );
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={`max-w-full gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <Text variant="caption" weight="medium" tone="muted">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
