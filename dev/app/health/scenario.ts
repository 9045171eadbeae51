import type { HealthStore } from '@/health/source';
import type { HealthFile } from '../../health/contents';
import { NEW_PHONE, type PhoneState } from '../../health/phone';

/** The phone that the browser plays, as kept in local storage under this key. */
export const SCENARIO_KEY = 'dawnline.dev.health';

export interface Scenario extends PhoneState {
  store: HealthStore;
  /** How many generated nights the store holds, unless a file is loaded. */
  nights: number;
  file: { name: string; contents: HealthFile } | null;
}

export const FIRST_SCENARIO: Scenario = {
  ...NEW_PHONE,
  store: 'healthKit',
  nights: 10,
  file: null,
};
