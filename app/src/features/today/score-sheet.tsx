import { NEUTRAL_SCORE } from '@dawnline/core/recovery/score';
import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { format } from '@/i18n/format';
import { Button } from '@/ui/button';
import type { ColorRole } from '@/ui/palette';
import { RowGroup } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import type { ScoreTerm } from './score-terms';

interface LineProps extends Partial<Pick<ScoreTerm, 'sentence' | 'arithmetic' | 'source'>> {
  title: string;
  figure: string;
  color?: ColorRole;
}

function Line({ title, figure, color, sentence, arithmetic, source }: LineProps): ReactNode {
  return (
    <Stack accessible gap={3} style={styles.line}>
      <Inline spread>
        <Text variant="strong">{title}</Text>
        <Text variant="heading" color={color} tabular>
          {figure}
        </Text>
      </Inline>
      {sentence !== undefined && (
        <Text variant="small" color="muted">
          {sentence}
        </Text>
      )}
      {arithmetic !== undefined && <Text variant="smallStrong">{arithmetic}</Text>}
      {source !== undefined && (
        <Text variant="caption" color="muted">
          {source}
        </Text>
      )}
    </Stack>
  );
}

function colorOf(points: number | null): ColorRole {
  if (!points) return 'muted';
  return points > 0 ? 'better' : 'worse';
}

interface Props {
  visible: boolean;
  score: number;
  terms: readonly ScoreTerm[];
  onClose: () => void;
}

/** The sum behind this very score, from the readings to the result. */
export function ScoreSheet({ visible, score, terms, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sum = NEUTRAL_SCORE + sumBy(terms, ({ points }) => points ?? 0);
  const readMore = (): void => {
    onClose();
    navigation.navigate('Legal', { page: 'scores' });
  };
  return (
    <Sheet visible={visible} title={t('today.working.title', { score })} onClose={onClose}>
      <RowGroup>
        <Line title={t('today.working.start')} figure={format.number(NEUTRAL_SCORE)} />
        {terms.map(({ metric, points, ...working }) => (
          <Line
            key={metric}
            {...working}
            title={t(`metrics.${metric}`)}
            figure={points === null ? t('today.recovery.leftOut') : format.signed(points)}
            color={colorOf(points)}
          />
        ))}
        <Line
          title={t('metrics.recovery')}
          figure={format.number(score)}
          sentence={
            sum === score ? undefined : t('today.working.clamped', { sum: format.number(sum) })
          }
        />
      </RowGroup>
      <Button variant="secondary" label={t('today.working.more')} onPress={readMore} />
      <Text variant="caption" color="muted" align="center">
        {t('common.informational')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: 16, paddingVertical: 12 } });
