import { act, screen } from '@testing-library/react-native';

import type { SyncProgress } from '../../store/journal/journalState';
import { getOpenJournal } from '../../testing/createTestStores';
import { renderApp } from '../../testing/renderApp';

async function renderWithProgress(progress: Partial<SyncProgress>) {
  const app = await renderApp();
  await act(() => getOpenJournal(app.stores).update(() => ({ progress })));
  return app;
}

test('the first download shows its progress in place of the journal', async () => {
  const { stores } = await renderWithProgress({ hasCompletedFirstDownload: false });

  act(() =>
    stores.sync.statusStore.setState({
      download: { receivedCount: 1000, remainingCount: 3000 },
    }),
  );

  expect(screen.getByRole('progressbar', { value: { now: 25 } })).toBeOnTheScreen();
  expect(screen.queryByText('Nothing logged yet')).toBeNull();
});

test('the first download says when it needs internet', async () => {
  const { services } = await renderWithProgress({ hasCompletedFirstDownload: false });

  act(() => services.network.setOnline(false));

  expect(screen.getByText('Internet needed')).toBeOnTheScreen();
});

test('a failed first download lets the user sign out', async () => {
  const { stores, user } = await renderWithProgress({ hasCompletedFirstDownload: false });
  act(() => stores.sync.statusStore.setState({ phase: 'error' }));

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(stores.session.store.getState().status).toBe('signedOut');
});

test('a session that expires during the first download leads to sign-in', async () => {
  const { stores, user } = await renderWithProgress({ hasCompletedFirstDownload: false });
  act(() => stores.session.store.setState({ status: 'expired' }));

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Create account')).toBeOnTheScreen();
});

test('the notice of a corrupt month names it and is shown once', async () => {
  const { stores, user } = await renderWithProgress({
    corruptPartitionKeys: ['meals:2025-01'],
  });
  expect(
    await screen.findByText(/your meals from January 2025.*may be missing/),
  ).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Got it' }));

  expect(getOpenJournal(stores).store.getState().progress.corruptPartitionKeys).toEqual(
    [],
  );
});

test('the notice of an unreadable month names it', async () => {
  const { stores } = await renderApp();

  act(() => getOpenJournal(stores).store.setState({ unreadableKeys: ['meals:2025-01'] }));

  expect(
    await screen.findByText(/couldn’t read your meals from January 2025/),
  ).toBeOnTheScreen();
});

test('unreadable storage can be retried', async () => {
  const { stores, user } = await renderApp();
  act(() => stores.session.store.setState({ status: 'unreadable' }));

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(stores.session.store.getState().status).toBe('signedIn');
});
