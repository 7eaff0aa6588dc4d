import { sumKnownValues } from '@marram/core';
import type { PropsWithChildren, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FieldError, Row, Text } from '../../../components';
import { parseNumberInput } from '../../../lib/numberInput';
import { colors, fonts, MIN_TOUCH_SIZE, radius } from '../../../lib/theme';
import { GRID_COLUMNS, type GridTexts } from './teeSetForm';

export function GridHeader({ holeTitle, titles }: { holeTitle: string; titles: string[] }) {
  return (
    <Row gap="xs" aria-hidden>
      {[holeTitle, ...titles].map((title, index) => (
        <Text
          key={title}
          variant="captionStrong"
          color="secondary"
          style={index === 0 ? styles.holeColumn : styles.valueColumn}
        >
          {title}
        </Text>
      ))}
    </Row>
  );
}

export function GridHoleRow({
  number,
  error,
  children,
}: PropsWithChildren<{ number: number; error?: string }>) {
  return (
    <>
      <Row gap="xs">
        <Text variant="figure" aria-hidden style={styles.holeColumn}>
          {number}
        </Text>
        {children}
      </Row>
      {error !== undefined && <FieldError message={error} />}
    </>
  );
}

interface GridInputProps extends TextInputProps {
  label: string;
  hint: string;
  error?: string;
  isFocused: boolean;
  ref: Ref<TextInput>;
}

export function GridInput({ label, hint, error, isFocused, ...props }: GridInputProps) {
  return (
    <TextInput
      aria-label={label}
      accessibilityHint={error ?? hint}
      inputMode="numeric"
      enterKeyHint="next"
      submitBehavior="submit"
      // The selection arrives after the focus, so in an empty cell it would catch the first digit.
      selectTextOnFocus={props.value !== ''}
      maxLength={4}
      maxFontSizeMultiplier={2}
      keyboardAppearance="dark"
      selectionColor={colors.accent}
      style={[
        styles.valueColumn,
        styles.input,
        isFocused && styles.focused,
        error !== undefined && styles.invalid,
      ]}
      {...props}
    />
  );
}

interface GridTotalRowProps {
  title: string;
  texts: GridTexts;
  holeIndexes: number[];
}

export function GridTotalRow({ title, texts, holeIndexes }: GridTotalRowProps) {
  const sumColumn = (columnTexts: string[]) =>
    sumKnownValues(holeIndexes.map((index) => parseNumberInput(columnTexts[index] ?? '')));
  return (
    <Row accessible gap="xs" style={styles.totalRow}>
      <Text variant="captionStrong" color="accent" style={styles.holeColumn}>
        {title}
      </Text>
      {GRID_COLUMNS.map((column) => (
        <Text key={column} variant="captionStrong" color="accent" style={styles.valueColumn}>
          {column !== 'strokeIndexes' && sumColumn(texts[column])}
        </Text>
      ))}
    </Row>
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
