import { isAwaitingTakeoff, sortLoadsByCall } from '@loadcall/shared/manifest/loadOrder';
import type { Load } from '@loadcall/shared/models/manifest';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useDesk, useDeskHref, usePendingRounds } from '@/hooks/manifest/useDeskData';
import { useClockValue } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { joinDetails } from '@/utils/text/bidi';
import { LoadCard, type LoadCardProps } from '../LoadCard';
import { LoadList } from '../LoadList';
import type { SlotSelection } from '../SlotList';
import { CancelLoadDialog } from './CancelLoadDialog';
import { HoldControls } from './HoldControls';
import { LoadActions } from './LoadActions';
import { MoveSlotsDialog } from './MoveSlotsDialog';
import { NoAircraft } from './NoAircraft';
import { PrintLoadsButton } from './PrintLoadsButton';
import { isUrgentRound, StillToJump } from './StillToJump';

function DeskPanel(): ReactElement {
  const { t } = useTranslation();
  const deskHref = useDeskHref();
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon="add"
          label={t('manifestDesk.newLoad')}
          href={`${deskHref}/load`}
          className="grow"
        />
        <Button
          variant="secondary"
          icon="layers-outline"
          label={t('manifestDesk.planRound')}
          href={`${deskHref}/plan`}
          className="grow"
        />
      </View>
      <HoldControls />
    </>
  );
}

export function DeskScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatZonedTime } = useFormat();
  const { id, name, zone, hasAircraft } = useCompetition();
  const { manifest, countdownMode } = useDesk();
  const deskHref = useDeskHref();
  const venueTime = useClockValue((nowMs) => formatZonedTime(nowMs, zone));
  // Dialogs live here and not in the cards, which the list recycles.
  const [cancellingLoadId, setCancellingLoadId] = useState<string | null>(null);
  const [pendingMove, setPendingMove] = useState<{ source: Load; selection: SlotSelection } | null>(null);
  const cancellingLoad = manifest.loads.find((load) => load.id === cancellingLoadId);
  const waitingLoads = sortLoadsByCall(manifest.loads.filter(isAwaitingTakeoff));
  const pendingRoundsQuery = usePendingRounds();
  const stillToJump = <StillToJump query={pendingRoundsQuery} />;
  // On a narrow screen the secondary panel follows the loads, where a rejump would be overlooked.
  const hasUrgentRound = pendingRoundsQuery.data?.some(isUrgentRound) ?? false;

  function renderCard(cardProps: LoadCardProps): ReactElement {
    const { load } = cardProps;
    const canMoveSlots = waitingLoads.some((target) => target.id !== load.id);
    return (
      <LoadCard
        {...cardProps}
        actions={<LoadActions key={load.id} load={load} onCancel={() => setCancellingLoadId(load.id)} />}
        renderSlotAction={(selection) =>
          canMoveSlots && (
            <IconButton
              icon="swap-vertical"
              tone="muted"
              label={t('manifestDesk.moveJumpers', { name: selection.name })}
              onPress={() => setPendingMove({ source: load, selection })}
            />
          )
        }
      />
    );
  }

  const actions = (
    <>
      <IconButton icon="airplane-outline" label={t('manifest.aircraft')} href={`${deskHref}/aircraft`} />
      <IconButton icon="tv-outline" label={t('hangarBoard.title')} href={`/competitions/${id}/board`} />
      <PrintLoadsButton loads={waitingLoads} />
    </>
  );
  const noLoads = (
    <EmptyState
      icon="airplane"
      title={t('manifest.empty')}
      action={{ label: t('manifestDesk.planRound'), icon: 'layers-outline', href: `${deskHref}/plan` }}
    />
  );
  return (
    <Screen
      title={t('manifestDesk.title')}
      subtitle={joinDetails(name, venueTime)}
      backHref={`/competitions/${id}/organise`}
      actions={actions}
      isScrollable={false}
    >
      {hasAircraft ? (
        <LoadList
          manifest={manifest}
          countdownMode={countdownMode}
          renderCard={renderCard}
          panel={
            <>
              <DeskPanel />
              {hasUrgentRound && stillToJump}
            </>
          }
          secondaryPanel={!hasUrgentRound && stillToJump}
          empty={noLoads}
        />
      ) : (
        <NoAircraft />
      )}
      {cancellingLoad && <CancelLoadDialog load={cancellingLoad} onClose={() => setCancellingLoadId(null)} />}
      {pendingMove && <MoveSlotsDialog {...pendingMove} onClose={() => setPendingMove(null)} />}
    </Screen>
  );
}
