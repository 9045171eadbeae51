import { z } from 'zod';
import { userSchema } from '../records/user';
import type { Route } from './route';

export const purchaseRoutes = {
  confirmPurchase: {
    method: 'POST',
    path: '/v1/account/purchase',
    summary: 'Check a store’s proof of purchase and bring Premium into line with it',
    access: 'user',
    body: z.object({ proof: z.string().min(1).max(50_000) }),
    response: userSchema,
  },
} as const satisfies Record<string, Route>;
