import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

// The default of 1000 ms for `findBy` and `waitFor` is too short on a loaded machine.
configure({ asyncUtilTimeout: 20_000 });

// React Query notifies components from a timer, which can fire between a test's `act` scopes.
notifyManager.setNotifyFunction((notify) => act(notify));
