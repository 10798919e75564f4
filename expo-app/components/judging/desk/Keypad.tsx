import { MAX_CELL_TEXT_LENGTH } from '@loadcall/shared/constants/scoring';
import type { Entrant } from '@loadcall/shared/models/results';
import { getCell } from '@loadcall/shared/scoring/cells';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { ScoreDesk } from '@/hooks/judging/useScoreDesk';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useLayout } from '@/hooks/ui/useLayout';
import { describeIdentity, getRoundLabel } from '@/utils/results/labels';
import { joinDetails } from '@/utils/text/bidi';
import { getDeskCell } from './deskCell';
import { EntrantMenu } from './EntrantMenu';

// The keypad does not scroll, so its text grows less than the list's.
const MAX_TEXT_SCALE = 1.3;
const KEY_ROWS = [
  { digits: ['1', '2', '3'], mark: 'RJ' },
  { digits: ['4', '5', '6'], mark: 'DNS' },
  { digits: ['7', '8', '9'], mark: 'DNF' },
] as const;

function Key({ className = 'bg-raised', ...props }: TouchableProps): ReactElement {
  return (
    <Touchable
      className={`min-h-[52px] flex-1 items-center justify-center rounded-xl ${className}`}
      {...props}
    />
  );
}

/** Digits run from left to right in every language. */
function KeyRow({ children }: { children: ReactNode }): ReactElement {
  const { isRtl } = useLayout();
  return <View className={`gap-2 ${isRtl ? 'flex-row-reverse' : 'flex-row'}`}>{children}</View>;
}

export function Keypad({ desk, entrant }: { desk: ScoreDesk; entrant: Entrant }): ReactElement {
  const { t } = useTranslation();
  const { view, selection, selectedDraft } = desk;
  const { decimals, preset } = view.sheet.discipline;
  const typedValue =
    selectedDraft && !selectedDraft.isQueued && !selectedDraft.refusal ? selectedDraft.value : '';
  const { text, tone } = getDeskCell(getCell(entrant, selection), selectedDraft, view.format);
  useAnnouncement(entrant.name);

  function renderCharacterKey(character: string, isDisabled = false): ReactElement {
    return (
      <Key
        key={character}
        disabled={isDisabled}
        onPress={() => desk.typeValue((typedValue + character).slice(0, MAX_CELL_TEXT_LENGTH))}
      >
        <Text variant="title" size={24} maxScale={MAX_TEXT_SCALE}>
          {character}
        </Text>
      </Key>
    );
  }

  return (
    <View className="items-center border-t border-border bg-surface p-3">
      <View className="w-full max-w-lg gap-2">
        <View className="flex-row items-center gap-3 pb-1">
          <View accessible className="flex-1">
            <Text variant="heading" maxScale={MAX_TEXT_SCALE}>
              {entrant.name}
            </Text>
            <Text variant="caption" tone="muted" maxScale={MAX_TEXT_SCALE}>
              {joinDetails(
                getRoundLabel(t, view.sheet, selection),
                describeIdentity(t, { ...entrant, delegation: null }),
              )}
            </Text>
          </View>
          <Text variant="number" size={30} tone={tone} maxScale={1} className="min-w-0 shrink">
            {text}
          </Text>
          <EntrantMenu desk={desk} entrant={entrant} />
        </View>
        {KEY_ROWS.map(({ digits, mark }) => (
          <KeyRow key={mark}>
            {digits.map((digit) => renderCharacterKey(digit))}
            <Key
              label={`${mark}, ${t(`results.marks.${mark}`)}`}
              onPress={() => desk.enterValue(mark)}
              className="bg-warning-tint"
            >
              <Text weight="bold" tone="warning" maxScale={MAX_TEXT_SCALE}>
                {mark}
              </Text>
            </Key>
          </KeyRow>
        ))}
        <KeyRow>
          {preset === 'time' && renderCharacterKey(':')}
          {renderCharacterKey(view.format.decimalSeparator, decimals === 0)}
          {renderCharacterKey('0')}
          <Key
            label={t('judging.backspace')}
            onPress={() =>
              typedValue.length > 1 ? desk.typeValue(typedValue.slice(0, -1)) : desk.discardValue()
            }
          >
            <Icon name="backspace-outline" size={24} />
          </Key>
          <Key label={t('common.save')} onPress={() => desk.submitValue()} className="bg-accent">
            <Icon name="checkmark" size={28} tone="on-accent" />
          </Key>
        </KeyRow>
      </View>
    </View>
  );
}
