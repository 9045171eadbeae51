import { disclaimer } from './legal/disclaimer';
import { privacy } from './legal/privacy';
import { scores } from './legal/scores';
import { terms } from './legal/terms';

export const legal = { inShort: 'In short', disclaimer, privacy, scores, terms } as const;
