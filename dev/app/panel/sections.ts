import type { Section } from './section';
import { LoginsSection } from './sections/logins';
import { MailSection } from './sections/mail';
import { ModelSection } from './sections/model';

export const SECTIONS: Section[] = [
  { title: 'Logins', Body: LoginsSection },
  { title: 'Mail', Body: MailSection },
  { title: 'Model', Body: ModelSection },
];
