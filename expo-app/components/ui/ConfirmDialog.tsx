import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveConfirmation, useConfirmStore } from '@/store/confirmStore';
import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { Text } from './Text';

/** Shows the pending request of `confirmAction`. */
export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const request = useConfirmStore((state) => state.request);
  if (!request) return null;
  return (
    <DialogFrame
      title={request.title}
      onClose={() => resolveConfirmation(false)}
      actions={
        <>
          <Button
            variant="secondary"
            className="grow"
            label={request.cancelLabel ?? t('common.cancel')}
            onPress={() => resolveConfirmation(false)}
          />
          <Button
            variant={request.isDestructive ? 'danger' : 'primary'}
            className="grow"
            label={request.confirmLabel}
            onPress={() => resolveConfirmation(true)}
          />
        </>
      }
    >
      {request.message ? <Text tone="muted">{request.message}</Text> : null}
    </DialogFrame>
  );
}
