import type { Section } from './section';
import { BillingSection } from './sections/billing';
import { HealthSection } from './sections/health';
import { LoginsSection } from './sections/logins';
import { MailSection } from './sections/mail';
import { ModelSection } from './sections/model';
import { WearablesSection } from './sections/wearables';
import { WidgetsSection } from './sections/widgets';

export const SECTIONS: Section[] = [
  { title: 'Logins', Body: LoginsSection },
  { title: 'Mail', Body: MailSection },
  { title: 'Health store', Body: HealthSection },
  { title: 'Wearables', Body: WearablesSection },
  { title: 'Model', Body: ModelSection },
  { title: 'Widgets', Body: WidgetsSection },
  { title: 'Billing', Body: BillingSection },
];
