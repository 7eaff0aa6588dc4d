import { getFirstHoleNumber, type HoleValues, MAX_HOLE_SCORE, sumKnownValues } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconButton, Row, Text, Touchable, type TouchableProps } from '../../../components';
import { joinFacts } from '../../../lib/format';
import { colors, radius, spacing } from '../../../lib/theme';
import { getPlayedScores, type PlayedHoles } from './scoreForm';

const UPPER_KEYS = [1, 2, 3, 4, 5, 6];
const LOWER_KEYS = [7, 8, 9, 10];
const FIRST_SCORE_WITHOUT_KEY = 11;

function Key({ text, isPar, ...props }: TouchableProps & { text: string; isPar?: boolean }) {
  return (
    <Touchable style={[styles.key, isPar && styles.parKey]} {...props}>
      <Text
        variant="heading"
        color={isPar ? 'accent' : 'text'}
        allowFontScaling={false}
        style={KEY_TEXT_SIZE}
      >
        {text}
      </Text>
    </Touchable>
  );
}

interface ScoreKeypadProps {
  played: PlayedHoles;
  /** Indexed by hole number - 1. */
  holeScores: HoleValues;
  holeNumber: number;
  onChangeScores: (holeScores: HoleValues) => void;
  onSelectHole: (holeNumber: number) => void;
}

/** One tap scores the selected hole and moves to the next. */
export function ScoreKeypad({
  played,
  holeScores,
  holeNumber,
  onChangeScores,
  onSelectHole,
}: ScoreKeypadProps) {
  const { t } = useTranslation(['passport', 'common']);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const playedScores = getPlayedScores(holeScores, played);
  const scoredCount = playedScores.filter(Boolean).length;
  const holeIndex = holeNumber - getFirstHoleNumber(played.holesPlayed);
  const score = playedScores[holeIndex] ?? null;
  const par = played.pars[holeIndex] ?? null;
  const isFirstHole = holeIndex === 0;
  const isLastHole = holeIndex === playedScores.length - 1;

  function setScore(number: number, value: number | null): void {
    onChangeScores(holeScores.map((current, index) => (index === number - 1 ? value : current)));
  }

  function selectHole(number: number): void {
    onSelectHole(number);
    AccessibilityInfo.announceForAccessibility(t('keypad.hole', { number }));
  }

  function addStroke(): void {
    const nextScore = Math.max(FIRST_SCORE_WITHOUT_KEY, (score ?? 0) + 1);
    setScore(holeNumber, Math.min(nextScore, MAX_HOLE_SCORE));
  }

  function clearLastScore(): void {
    const number = score === null && !isFirstHole ? holeNumber - 1 : holeNumber;
    setScore(number, null);
    selectHole(number);
  }

  function renderScoreKey(value: number) {
    return (
      <Key
        key={value}
        text={String(value)}
        label={t('keypad.strokes', { count: value })}
        isPar={value === par}
        onPress={() => {
          setScore(holeNumber, value);
          if (!isLastHole) selectHole(holeNumber + 1);
        }}
      />
    );
  }

  return (
    <Column gap="xs" style={[styles.panel, { paddingBottom }]}>
      <Row gap="xxs">
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('keypad.previous')}
          disabled={isFirstHole}
          onPress={() => selectHole(holeNumber - 1)}
        />
        <Column fill accessible>
          <Text variant="smallStrong" align="center">
            {joinFacts([
              t('keypad.hole', { number: holeNumber }),
              par !== null && t('common:par', { par: String(par) }),
              score !== null && t('keypad.strokes', { count: score }),
            ])}
          </Text>
          {scoredCount > 0 && (
            <Text variant="caption" color="secondary" align="center">
              {t('keypad.runningTotal', {
                total: sumKnownValues(playedScores),
                count: scoredCount,
              })}
            </Text>
          )}
        </Column>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('keypad.next')}
          disabled={isLastHole}
          onPress={() => selectHole(holeNumber + 1)}
        />
      </Row>
      <Row gap="xs">{UPPER_KEYS.map(renderScoreKey)}</Row>
      <Row gap="xs">
        {LOWER_KEYS.map(renderScoreKey)}
        <Key
          text={`${FIRST_SCORE_WITHOUT_KEY}+`}
          label={t('keypad.more', { count: FIRST_SCORE_WITHOUT_KEY })}
          hint={t('keypad.moreHint')}
          onPress={addStroke}
        />
        <IconButton
          icon="backspace"
          label={t('keypad.clear')}
          style={styles.key}
          onPress={clearLastScore}
        />
      </Row>
    </Column>
  );
}

// Six keys share the screen's width, so their figures are large and do not scale.
const KEY_TEXT_SIZE = { fontSize: 22, lineHeight: 28 };

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  key: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  parKey: { borderColor: colors.accentLine, backgroundColor: colors.accentWash },
});
