import { countSetting } from '../setting-types';

export const signInSettings = {
  SIGN_INS_PER_IP_PER_HOUR: countSetting.default(100),
};
