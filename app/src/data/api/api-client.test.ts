import { accountRoutes } from '@dawnline/core/api/accounts';
import { photoRoutes } from '@dawnline/core/api/photos';
import { bytesSchema, type Route } from '@dawnline/core/api/route';
import { HttpResponse } from 'msw';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { onRoute, refusal, startMemoryApi } from '../../../../test/support/memory-api/memory-api';
import { createApi } from './api-client';

const { currentUser } = accountRoutes;
const server = startMemoryApi();
const onRefused = vi.fn();
const api = createApi(server.url, { token: server.signIn().token, onRefused });

afterEach(() => {
  vi.useRealTimers();
  onRefused.mockClear();
  server.reset();
});
afterAll(server.close);

test.each([
  ['the server’s refusal', () => refusal(429, 'rateLimited'), 'rateLimited'],
  ['a broken connection', () => HttpResponse.error(), 'unreachable'],
  ['a Wi-Fi sign-in page', () => HttpResponse.html('<h1>Hotel</h1>'), 'unexpected'],
  ['a proxy’s own 401', () => HttpResponse.text('No', { status: 401 }), 'unexpected'],
])('%s is named, and signs no one out', async (_, reply, code) => {
  server.use(onRoute(currentUser, reply));
  await expect(api.call(currentUser)).rejects.toMatchObject({ code });
  expect(onRefused).not.toHaveBeenCalled();
});

test('a call times out after 15 seconds', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  server.use(onRoute(currentUser, () => new Promise(() => undefined)));
  const failed = vi.fn();
  const call = api.call(currentUser).catch(failed);

  await vi.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  await call;
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('bytes travel as they are, and a parameter stays one path segment', async () => {
  const echo = {
    ...currentUser,
    method: 'PUT',
    path: '/echo/:name',
    params: z.object({ name: z.string() }),
    body: bytesSchema,
    bodyType: 'image/jpeg',
    response: bytesSchema,
    responseType: 'image/jpeg',
  } as const satisfies Route;
  const paths: string[] = [];
  server.use(
    onRoute(echo, async ({ request }) => {
      paths.push(new URL(request.url).pathname);
      return HttpResponse.arrayBuffer(await request.arrayBuffer());
    }),
  );

  const body = Uint8Array.of(255, 216, 0);
  expect(await api.call(echo, { params: { name: '../a?b' }, body })).toEqual(body);
  expect(paths).toEqual(['/echo/..%2Fa%3Fb']);
});

test('a binary body shorter than its content-length is a connection failure', async () => {
  const { downloadPhoto } = photoRoutes;
  const headers = { 'content-length': '1000' };
  server.use(onRoute(downloadPhoto, () => new Response(Uint8Array.of(255, 216), { headers })));

  const download = api.call(downloadPhoto, { params: { key: 'photo' } });
  await expect(download).rejects.toMatchObject({ code: 'unreachable' });
});
