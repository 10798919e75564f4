import type { Load, LoadChanges } from '@loadcall/shared/models/manifest';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/store/toastStore';
import { joinDetails } from '@/utils/text/bidi';
import { useDeskRequest } from './useDeskRequest';

type StatusChange = Pick<LoadChanges, 'status' | 'cancelReason'>;

interface StatusChanger {
  /** Resolves with whether the change was saved. */
  changeStatus: (load: Load, change: StatusChange) => Promise<boolean>;
  isPending: boolean;
}

/** Changes a load's status, and offers to undo the latest change. */
export function useStatusChange(): StatusChanger {
  const { t } = useTranslation();
  const { mutateAsync, isPending } = useDeskRequest<Load>();

  /** Resolves with null after a failure, which the request has already shown. */
  function sendChange({ id, version }: Load, { status, cancelReason }: StatusChange): Promise<Load | null> {
    return mutateAsync({
      method: 'PATCH',
      subpath: `loads/${id}`,
      data: { version, status, cancelReason },
    }).catch(() => null);
  }

  async function changeStatus(load: Load, change: StatusChange): Promise<boolean> {
    const changedLoad = await sendChange(load, change);
    if (!changedLoad) return false;
    showToast({
      key: 'load-status',
      tone: 'success',
      message: joinDetails(
        t('manifest.loadNumber', { number: load.number }),
        t(`manifest.statuses.${changedLoad.status}`),
      ),
      action: { label: t('common.undo'), onPress: () => void sendChange(changedLoad, load) },
    });
    return true;
  }
  return { changeStatus, isPending };
}
