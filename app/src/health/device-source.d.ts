import type { HealthSource } from './source';

export declare const deviceHealthSource: HealthSource;
