import {
  type HoleValues,
  type LengthUnit,
  splitIntoBlocks,
  sumKnownValues,
  TEE_SET_LIMITS,
} from '@marram/core';
import { Fragment, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { colors, fonts, MIN_TOUCH_SIZE, radius } from '../../../lib/theme';
import {
  findCellError,
  findNextPosition,
  GRID_COLUMNS,
  type GridColumn,
  type GridPosition,
  type GridTexts,
  isFigureComplete,
  parseFigure,
} from './teeSetForm';

interface HoleGridProps {
  texts: GridTexts;
  unit: LengthUnit;
  onChange: (column: GridColumn, texts: string[]) => void;
}

function getCellKey({ column, holeIndex }: GridPosition): string {
  return `${column}.${holeIndex}`;
}

function TotalRow(props: { title: string; texts: GridTexts; holeIndexes: number[] }) {
  const sumColumn = (texts: string[]) =>
    sumKnownValues(props.holeIndexes.map((index) => parseFigure(texts[index] ?? '')));
  return (
    <Row accessible gap="xs" style={styles.totalRow}>
      <Text variant="captionStrong" color="accent" style={styles.holeColumn}>
        {props.title}
      </Text>
      {GRID_COLUMNS.map((column) => (
        <Text key={column} variant="captionStrong" color="accent" style={styles.valueColumn}>
          {column !== 'strokeIndexes' && sumColumn(props.texts[column])}
        </Text>
      ))}
    </Row>
  );
}

/** A row of numeric fields for each hole. Focus moves on as soon as a figure is complete. */
export function HoleGrid({ texts, unit, onChange }: HoleGridProps) {
  const { t } = useTranslation(['scorecard', 'common']);
  const inputsRef = useRef(new Map<string, TextInput | null>());
  const [focusedKey, setFocusedKey] = useState<string | null>(null);
  const holeIndexes = texts.lengths.map((_, index) => index);
  const blocks = splitIntoBlocks(holeIndexes);
  const titles = {
    lengths: t(`common:unitNames.${unit}`),
    pars: t('rows.par'),
    strokeIndexes: t('rows.index'),
  };

  function focusNextCell(position: GridPosition): void {
    const nextPosition = findNextPosition(texts, position);
    if (nextPosition) inputsRef.current.get(getCellKey(nextPosition))?.focus();
    else Keyboard.dismiss();
  }

  function changeCell(position: GridPosition, typedText: string): void {
    const { column, holeIndex } = position;
    const digits = typedText.replace(/\D/g, '');
    onChange(
      column,
      texts[column].map((text, index) => (index === holeIndex ? digits : text)),
    );
    // Deleting the last digit of a longer figure must not move the focus.
    const isDeletion = texts[column][holeIndex]?.slice(0, -1) === digits;
    if (!isDeletion && isFigureComplete(digits, column, holeIndexes.length))
      focusNextCell(position);
  }

  /** A figure that is still being typed counts as empty, so the 1 of 13 is not a repeat. */
  function getSettledValues(column: GridColumn): HoleValues {
    return texts[column].map((text, holeIndex) => {
      const isFocused = getCellKey({ column, holeIndex }) === focusedKey;
      const isPartial = isFocused && !isFigureComplete(text, column, holeIndexes.length);
      return isPartial ? null : parseFigure(text);
    });
  }

  function getErrorMessage(position: GridPosition): string | undefined {
    const { column, holeIndex } = position;
    const error = findCellError(getSettledValues(column), position);
    if (!error) return undefined;
    const value = texts[column][holeIndex] ?? '';
    return t(`form.${error}`, { column: titles[column], value, ...TEE_SET_LIMITS[column] });
  }

  function renderCell(position: GridPosition) {
    const { column, holeIndex } = position;
    const key = getCellKey(position);
    const errorMessage = getErrorMessage(position);
    return (
      <TextInput
        key={key}
        ref={(input) => void inputsRef.current.set(key, input)}
        aria-label={t('form.cell', { column: titles[column], number: holeIndex + 1 })}
        accessibilityHint={errorMessage ?? t('form.cellHint', TEE_SET_LIMITS[column])}
        value={texts[column][holeIndex]}
        inputMode="numeric"
        enterKeyHint="next"
        submitBehavior="submit"
        selectTextOnFocus
        maxLength={4}
        maxFontSizeMultiplier={2}
        keyboardAppearance="dark"
        selectionColor={colors.accent}
        style={[
          styles.valueColumn,
          styles.input,
          key === focusedKey && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
        onFocus={() => setFocusedKey(key)}
        onBlur={() => setFocusedKey((currentKey) => (currentKey === key ? null : currentKey))}
        onChangeText={(text) => changeCell(position, text)}
        onSubmitEditing={() => focusNextCell(position)}
      />
    );
  }

  function renderHole(holeIndex: number) {
    const positions = GRID_COLUMNS.map((column) => ({ column, holeIndex }));
    const errorMessage = positions.map(getErrorMessage).find(Boolean);
    return (
      <Fragment key={holeIndex}>
        <Row gap="xs">
          <Text variant="figure" aria-hidden style={styles.holeColumn}>
            {holeIndex + 1}
          </Text>
          {positions.map(renderCell)}
        </Row>
        {errorMessage !== undefined && (
          <Text role="alert" aria-live="polite" variant="caption" color="bad" align="right">
            {errorMessage}
          </Text>
        )}
      </Fragment>
    );
  }

  return (
    <Column gap="xs">
      <Row gap="xs" aria-hidden>
        <Text variant="captionStrong" color="secondary" style={styles.holeColumn}>
          {t('rows.hole')}
        </Text>
        {GRID_COLUMNS.map((column) => (
          <Text
            key={column}
            variant="captionStrong"
            color="secondary"
            numberOfLines={1}
            style={styles.valueColumn}
          >
            {titles[column]}
          </Text>
        ))}
      </Row>
      {blocks.map((block, index) => (
        <Fragment key={index}>
          {block.map(renderHole)}
          {blocks.length === 2 && (
            <TotalRow
              title={t(index === 0 ? 'rows.out' : 'rows.in')}
              texts={texts}
              holeIndexes={block}
            />
          )}
        </Fragment>
      ))}
      <TotalRow title={t('rows.total')} texts={texts} holeIndexes={holeIndexes} />
    </Column>
  );
}

const styles = StyleSheet.create({
  holeColumn: { flex: 0.9, textAlign: 'center' },
  valueColumn: { flex: 1, minWidth: 0, textAlign: 'center' },
  totalRow: { minHeight: 32, borderRadius: radius.chip, backgroundColor: colors.raised },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.bad },
});
