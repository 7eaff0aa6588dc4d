import type { PropsWithChildren } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

/** A visible label above a control that carries the same text as its accessible name. */
export function LabeledControl({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Column gap="xs">
      <Text variant="overline" color="secondary" aria-hidden>
        {label}
      </Text>
      {children}
    </Column>
  );
}
