import type { Feature } from '../feature';
import { pull } from './pull';
import { push } from './push';

export const syncFeature: Feature = { routes: [push, pull] };
