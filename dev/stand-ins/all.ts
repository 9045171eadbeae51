import type { Ports } from '../ports';
import { mailInbox } from './mail-inbox';
import { scriptedModel } from './model/scripted-model';
import type { StandIn } from './stand-in';
import { developmentWearables } from './wearables/for-development';

export function allStandIns(ports: Ports): StandIn[] {
  return [mailInbox(ports.smtp), scriptedModel(), developmentWearables(ports.app)];
}
