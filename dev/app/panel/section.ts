import type { ComponentType } from 'react';

export interface SectionProps {
  close: () => void;
}

export interface Section {
  title: string;
  Body: ComponentType<SectionProps>;
}
