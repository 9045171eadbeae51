import { countSetting } from '../setting-types';

export const syncSettings = {
  SYNCS_PER_USER_PER_MINUTE: countSetting.default(600),
};
