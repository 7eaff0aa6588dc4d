import { type HoleValues, type LengthUnit, splitIntoBlocks, TEE_SET_LIMITS } from '@marram/core';
import { Fragment, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { Column } from '../../../components';
import { parseNumberInput } from '../../../lib/numberInput';
import { useIsLargeText } from '../../../lib/useIsLargeText';
import { GridHeader, GridHoleRow, GridInput, GridTotalRow } from './GridParts';
import {
  findCellError,
  findNextPosition,
  GRID_COLUMNS,
  type GridColumn,
  type GridPosition,
  type GridTexts,
  isInputComplete,
} from './teeSetForm';

interface HoleGridProps {
  texts: GridTexts;
  unit: LengthUnit;
  onChange: (column: GridColumn, texts: string[]) => void;
}

function getCellKey({ column, holeIndex }: GridPosition): string {
  return `${column}.${holeIndex}`;
}

/** A row of numeric fields for each hole. Focus moves on as soon as a value is complete. */
export function HoleGrid({ texts, unit, onChange }: HoleGridProps) {
  const { t } = useTranslation(['scorecard', 'common']);
  const isLargeText = useIsLargeText();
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
    // Deleting the last digit of a longer value must not move the focus.
    const isDeletion = texts[column][holeIndex]?.slice(0, -1) === digits;
    if (!isDeletion && isInputComplete(digits, column, holeIndexes.length)) focusNextCell(position);
  }

  /** A value that is still being typed counts as empty, so the 1 of 13 is not a repeat. */
  function getCompletedValues(column: GridColumn): HoleValues {
    return texts[column].map((text, holeIndex) => {
      const isFocused = getCellKey({ column, holeIndex }) === focusedKey;
      const isPartial = isFocused && !isInputComplete(text, column, holeIndexes.length);
      return isPartial ? null : parseNumberInput(text);
    });
  }

  function getErrorMessage(position: GridPosition): string | undefined {
    const { column, holeIndex } = position;
    const error = findCellError(getCompletedValues(column), position);
    if (!error) return undefined;
    const value = texts[column][holeIndex] ?? '';
    return t(`form.${error}`, { column: titles[column], value, ...TEE_SET_LIMITS[column] });
  }

  function renderCell(position: GridPosition) {
    const { column, holeIndex } = position;
    const key = getCellKey(position);
    return (
      <GridInput
        key={key}
        ref={(input) => void inputsRef.current.set(key, input)}
        label={t('form.cell', { column: titles[column], number: holeIndex + 1 })}
        hint={t('form.cellHint')}
        error={getErrorMessage(position)}
        value={texts[column][holeIndex]}
        isFocused={key === focusedKey}
        onFocus={() => setFocusedKey(key)}
        onBlur={() => setFocusedKey((currentKey) => (currentKey === key ? null : currentKey))}
        onChangeText={(text) => changeCell(position, text)}
        onSubmitEditing={() => focusNextCell(position)}
      />
    );
  }

  function renderHole(holeIndex: number) {
    const positions = GRID_COLUMNS.map((column) => ({ column, holeIndex }));
    const error = positions.map(getErrorMessage).find(Boolean);
    return (
      <GridHoleRow key={holeIndex} number={holeIndex + 1} error={error}>
        {positions.map(renderCell)}
      </GridHoleRow>
    );
  }

  const lengthTitle = isLargeText ? t(`common:units.${unit}`) : titles.lengths;
  return (
    <Column gap="xs">
      <GridHeader
        holeTitle={t('rows.hole')}
        titles={[lengthTitle, titles.pars, titles.strokeIndexes]}
      />
      {blocks.map((block, index) => (
        <Fragment key={index}>
          {block.map(renderHole)}
          {blocks.length === 2 && (
            <GridTotalRow
              title={t(index === 0 ? 'rows.out' : 'rows.in')}
              texts={texts}
              holeIndexes={block}
            />
          )}
        </Fragment>
      ))}
      <GridTotalRow title={t('rows.total')} texts={texts} holeIndexes={holeIndexes} />
    </Column>
  );
}
