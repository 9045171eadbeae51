import { Fragment, type ReactNode } from 'react';
import { NO_BREAK_SPACE, type ValuePart } from '@/i18n/number-formats';
import { Text } from './text';

interface Props {
  parts: readonly ValuePart[];
  size?: 'hero' | 'value' | 'heading';
}

/** Heavy figures with small units, which never wrap apart. */
export function Value({ parts, size = 'value' }: Props): ReactNode {
  return (
    <Text variant={size} tabular>
      {parts.map(({ value, unit }, index) => (
        <Fragment key={index}>
          {value}
          {unit !== undefined && (
            <Text variant={size === 'hero' ? 'small' : 'caption'} color="muted">
              {NO_BREAK_SPACE + unit + (index < parts.length - 1 ? NO_BREAK_SPACE : '')}
            </Text>
          )}
        </Fragment>
      ))}
    </Text>
  );
}
