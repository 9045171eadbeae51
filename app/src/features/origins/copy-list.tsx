import { makerOf } from '@dawnline/core/sources/makers';
import type { Origin } from '@dawnline/core/sources/providers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/ui/pill';
import { Row, RowGroup } from '@/ui/row';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';
import { SOURCE_ICONS } from '../sources/source-icons';
import { creditWithRoute } from './origin-labels';

interface Props<Copy> {
  /** The one that counts comes first. */
  copies: readonly Copy[];
  describe: (copy: Copy) => string;
  /** Why the others do not count. */
  rule: string;
}

/** Every source's record of one night or workout. */
export function CopyList<Copy extends Origin & { id: string }>({
  copies,
  describe,
  rule,
}: Props<Copy>): ReactNode {
  const { t } = useTranslation();
  const hasRivals = copies.length > 1;
  const verdict = (index: number): ReactNode =>
    index === 0 ? (
      <Pill tone="better" label={t('origins.kept')} />
    ) : (
      <Pill label={t('origins.setAside')} />
    );
  return (
    <>
      <SectionLabel>{t('origins.sources', { count: copies.length })}</SectionLabel>
      <RowGroup>
        {copies.map((copy, index) => (
          <Row
            key={copy.id}
            icon={SOURCE_ICONS[makerOf(copy) ?? copy.source]}
            title={creditWithRoute(copy)}
            subtitle={describe(copy)}
            trailing={hasRivals && verdict(index)}
          />
        ))}
      </RowGroup>
      {hasRivals && (
        <Text variant="caption" color="muted">
          {rule}
        </Text>
      )}
    </>
  );
}
