import { expect, onTestFinished, test, vi } from 'vitest';

import { createMemoryBackend } from './memoryBackend';

const REQUEST = { email: 'drummer@example.com' };

test('a refusal lasts until the failure is cleared', async () => {
  const backend = createMemoryBackend();
  backend.setFailure('rateLimited');
  await expect(backend.requestCode(REQUEST)).rejects.toMatchObject({ code: 'rateLimited' });

  backend.setFailure(null);

  await expect(backend.requestCode(REQUEST)).resolves.toBeUndefined();
});

test('a timeout rejects with noConnection after 15 seconds', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const backend = createMemoryBackend();
  backend.setFailure('timeout');
  const handleError = vi.fn();

  backend.requestCode(REQUEST).catch(handleError);
  await vi.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);

  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'noConnection' }));
});
