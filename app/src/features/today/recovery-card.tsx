import { recoveryBand } from '@dawnline/core/recovery/score';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { format } from '@/i18n/format';
import { LabelledBar } from '@/ui/bar';
import { HeroCard } from '@/ui/hero-card';
import { Icon } from '@/ui/icon';
import { BAND_COLORS } from '@/ui/palette';
import { Pill } from '@/ui/pill';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { RingBeside } from './ring-beside';
import { ScoreSheet } from './score-sheet';
import { scoreTerms } from './score-terms';
import { UnscoredCard } from './unscored-card';
import type { Morning } from './use-morning';

const BAND_TONES = { red: 'worse', amber: 'caution', green: 'better' } as const;

/** The points that fill a bar, unless a term is larger still. */
const FULL_BAR_POINTS = 25;

export function RecoveryCard({
  summary,
  provided,
}: Pick<Morning, 'summary' | 'provided'>): ReactNode {
  const { t } = useTranslation();
  const [isExplaining, setExplaining] = useState(false);
  const { recovery: score, recoveryTerms } = summary;
  if (score === null || recoveryTerms === null)
    return <UnscoredCard summary={summary} provided={provided} />;

  const band = recoveryBand(score);
  const terms = scoreTerms(summary, recoveryTerms);
  const fullBar = Math.max(FULL_BAR_POINTS, ...terms.map(({ points }) => Math.abs(points ?? 0)));
  const leftOut = terms.filter(({ points }) => points === null);

  return (
    <>
      <Touchable
        accessibilityHint={t('today.recovery.hint')}
        onPress={() => setExplaining(true)}
        style={styles.card}
      >
        <HeroCard
          label={t('metrics.recovery')}
          trailing={
            <Inline gap={4}>
              <Pill mark="dot" tone={BAND_TONES[band]} label={t(`bands.${band}`)} />
              <Icon name="chevron-right" size={16} color="muted" />
            </Inline>
          }
        >
          <RingBeside
            fraction={score / 100}
            color={BAND_COLORS[band]}
            label={t('today.recovery.score', { score })}
            centre={
              <>
                <Text variant="hero">{format.number(score)}</Text>
                <Text variant="tiny" color="muted">
                  {t('today.recovery.outOf')}
                </Text>
              </>
            }
          >
            {terms.map(({ metric, points }) => (
              <LabelledBar
                key={metric}
                label={t(`metrics.${metric}`)}
                value={points === null ? t('today.recovery.leftOut') : format.signed(points)}
                fraction={Math.abs(points ?? 0) / fullBar}
                color={(points ?? 0) < 0 ? BAND_COLORS.red : BAND_COLORS.green}
              />
            ))}
          </RingBeside>
          {leftOut.length > 0 && (
            <Text variant="caption" color="muted">
              {leftOut.map(({ sentence }) => sentence).join(' ')}
            </Text>
          )}
        </HeroCard>
      </Touchable>
      <ScoreSheet
        visible={isExplaining}
        score={score}
        terms={terms}
        onClose={() => setExplaining(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.hero } });
