import { LOAD_STAGES } from '@loadcall/shared/constants/manifest';
import { findStarredCall } from '@loadcall/shared/manifest/nextCall';
import type { Load } from '@loadcall/shared/models/manifest';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Flash } from '@/components/ui/motion/Flash';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCompetition } from '@/hooks/competition/useCompetition';
import type { CountdownMode } from '@/hooks/manifest/useManifest';
import { useFollowStore } from '@/store/followStore';
import { describeLoad, formatTeams } from '@/utils/manifest/loadText';
import { LoadHeading } from './LoadHeading';
import { STATUS_STYLES } from './loadStyles';
import { SlotList, type SlotSelection } from './SlotList';

export interface LoadCardProps {
  load: Load;
  countdownMode: CountdownMode;
  isExpanded: boolean;
  onExpandedChange: (loadId: string, isExpanded: boolean) => void;
}

interface LoadCardParts {
  renderSlotAction: (selection: SlotSelection) => ReactNode;
  actions?: ReactNode;
}

export function LoadCard({
  load,
  countdownMode,
  isExpanded,
  onExpandedChange,
  renderSlotAction,
  actions,
}: LoadCardProps & LoadCardParts): ReactElement {
  const { t } = useTranslation();
  const { zone } = useCompetition();
  const isStarred = useFollowStore(({ starredIds }) => findStarredCall(load, starredIds) !== null);
  const { status, slots } = load;
  const hasSlots = slots.length > 0;
  return (
    <Card isPadded={false}>
      <Touchable
        label={describeLoad(t, load, zone)}
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(load.id, !isExpanded)}
        className="gap-3 rounded-xl p-4 web:-outline-offset-2"
      >
        <LoadHeading load={load} zone={zone} countdownMode={countdownMode} />
        {(status === 'boarding' || status === 'airborne') && (
          <ProgressSegments
            value={LOAD_STAGES.indexOf(status) + 1}
            total={LOAD_STAGES.length}
            tone={STATUS_STYLES[status].tone}
          />
        )}
        {hasSlots && !isExpanded && (
          <View className="flex-row items-center gap-2">
            {isStarred && <Icon name="star" tone="info" size={14} />}
            <Text
              variant="caption"
              weight="medium"
              tone={isStarred ? 'info' : 'foreground'}
              className="flex-1"
            >
              {formatTeams(t, slots)}
            </Text>
            <Icon name="chevron-down" tone="muted" size={16} />
          </View>
        )}
      </Touchable>
      {actions}
      {hasSlots && isExpanded && (
        <View className="px-4 pb-3">
          <SlotList slots={slots} renderAction={renderSlotAction} />
        </View>
      )}
      <Flash value={load.version} itemId={load.id} />
    </Card>
  );
}
