import { isActive } from '@dawnline/core/habits/names';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { lastDays } from '@dawnline/core/time/days';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/data/hooks/use-device';
import { useRecords, useSummaries } from '@/data/hooks/use-records';

/** Questions that this user's last week of data can answer. */
export function useSuggestions(): string[] {
  const { t } = useTranslation();
  const { data: week = [] } = useSummaries(lastDays(7, useToday()));
  const habit = useRecords('habits').data?.find(isActive);
  const has = (metric: keyof DailySummary): boolean => week.some((day) => day[metric]);
  return [
    has('sleep') && t('assistant.suggestions.sleep'),
    has('chronicLoad') && t('assistant.suggestions.load'),
    has('hrv') && t('assistant.suggestions.hrv'),
    week.at(-1)?.recoveryTerms && t('assistant.suggestions.recovery'),
    has('sleep') && habit && t('assistant.suggestions.habit', { name: habit.name }),
    has('proteinG') && t('assistant.suggestions.protein'),
    t('assistant.suggestions.train'),
  ].filter((question) => typeof question === 'string');
}
